/**
 * Runs `work` after a browser's next paint, or on a phone once this render has gone to the thread
 * that draws. Returns the function that calls it off.
 */
export const afterPaint = (work: () => void, pauseMs = 0) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(work, pauseMs)));
    return () => {
        cancelAnimationFrame(frame);
        clearTimeout(timer);
    };
};
