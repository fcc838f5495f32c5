/** The spec's storage interface over a Map, with writes that can be made to fail. */
const createMemoryStorage = () => {
    const disk = new Map();
    const writes = [];
    let writesLeft = Infinity;

    const write = (key, change) => {
        if (writesLeft <= 0) throw new Error('No space left on device');
        writesLeft -= 1;
        writes.push(key);
        change();
    };

    return {
        getString: key => disk.get(key),
        set: (key, value) => write(key, () => disk.set(key, value)),
        delete: key => write(key, () => disk.delete(key)),

        disk,
        /** The key of each write that went through. */
        writes,
        read: key => JSON.parse(disk.get(key)),
        failAfter: count => {
            writesLeft = count;
        },
        reset: (data = {}) => {
            disk.clear();
            Object.entries(data).forEach(([key, text]) => disk.set(key, text));
            writes.length = 0;
            writesLeft = Infinity;
        },
    };
};

export const storage = createMemoryStorage();
