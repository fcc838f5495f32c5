let lastRead = 0;
let lastGiven = 0;

/** The time as ISO text. No two calls in a row give the same, so times also order and identify. */
export const timestamp = () => {
    const now = Date.now();
    const wasSetBack = now < lastRead;
    lastGiven = wasSetBack ? now : Math.max(now, lastGiven + 1);
    lastRead = now;
    return new Date(lastGiven).toISOString();
};
