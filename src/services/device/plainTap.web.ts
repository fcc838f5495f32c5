// A touch this soon after a scroll was made to stop it.
const CALM_MS = 200;
const LONGEST_TAP_MS = 400;

let disturbedAt = -Infinity;
let touchedAt = -Infinity;
let isPlain = false;

// Captured, because scrolls do not bubble, and so that a lift is judged before any control asks.
const EARLY = { capture: true, passive: true };

for (const type of ['scroll', 'touchmove'] as const) {
    window.addEventListener(type, event => (disturbedAt = event.timeStamp), EARLY);
}

window.addEventListener(
    'touchstart',
    event => (touchedAt = event.touches.length === 1 ? event.timeStamp : -Infinity),
    EARLY,
);

window.addEventListener(
    'touchend',
    ({ cancelable, timeStamp }) => {
        const wasStill = touchedAt - disturbedAt > CALM_MS;
        isPlain = cancelable && wasStill && timeStamp - touchedAt < LONGEST_TAP_MS;
    },
    EARLY,
);

/** Whether the finger now lifting made one short, still touch. The browser judges any other. */
export const endsPlainTap = () => isPlain;
