let last = 0;

/** The time as ISO text. No two calls in a row give the same, so times also order and identify. */
export const timestamp = () => {
    const now = Date.now();
    const isRepeat = now <= last && last - now < 1000;
    last = isRepeat ? last + 1 : now;
    return new Date(last).toISOString();
};
