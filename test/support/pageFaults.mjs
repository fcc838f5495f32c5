/** Runs in the page. Lists targets under 48 points, and whatever is cut off or has no room. */
export const pageFaults = () => {
    const faults = [];
    const isShown = element =>
        !element.closest('[inert]') &&
        element.checkVisibility({ visibilityProperty: true, opacityProperty: true });

    const CONTROLS = 'button, input, textarea, [role=checkbox], [role=switch], [role=slider]';
    const ACROSS = { overflow: 'overflowX', start: 'left', end: 'right' };
    const DOWN = { overflow: 'overflowY', start: 'top', end: 'bottom' };
    // Glyphs may stand a little taller than their line.
    const SLACK = 5;

    const isCutOff = (element, { overflow, start, end }, box = element.getBoundingClientRect()) => {
        for (let holder = element; holder.id !== 'root'; holder = holder.parentElement) {
            const clipping = getComputedStyle(holder)[overflow];
            const bounds = holder.getBoundingClientRect();
            const sticksOut = box[start] < bounds[start] - SLACK || box[end] > bounds[end] + SLACK;
            if (['auto', 'scroll'].includes(clipping)) {
                if (bounds[end] - bounds[start] < 48) return true;
                box = bounds;
            } else if (sticksOut && (clipping === 'hidden' || holder.matches(CONTROLS))) {
                return true;
            }
        }
        return false;
    };

    for (const control of [...document.querySelectorAll(CONTROLS)].filter(isShown)) {
        const { offsetWidth, offsetHeight, ariaLabel } = control;
        if (Math.min(offsetWidth, offsetHeight) < 48) faults.push(`small target: ${ariaLabel}`);
        if (isCutOff(control, ACROSS) || isCutOff(control, DOWN))
            faults.push(`cut off: ${ariaLabel}`);
    }

    const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
        const { parentElement: element, data } = texts.currentNode;
        if (!isShown(element) || element.matches('textarea')) continue;
        const ink = new Range();
        ink.selectNodeContents(texts.currentNode);
        // A space at the end of a wrapped line hangs outside it, so the ink gives only the height.
        if (isCutOff(element, ACROSS) || isCutOff(element, DOWN, ink.getBoundingClientRect())) {
            faults.push(`cut off: ${data}`);
        }
    }
    return faults;
};
