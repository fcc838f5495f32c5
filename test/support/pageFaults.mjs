/** Runs in the page. Lists targets under 48 points, and text that is cut off or has no room. */
export const pageFaults = () => {
    const faults = [];
    const isShown = element =>
        !element.closest('[inert]') &&
        element.checkVisibility({ visibilityProperty: true, opacityProperty: true });

    const controls = 'button, input, textarea, [role=checkbox], [role=switch], [role=slider]';
    for (const control of [...document.querySelectorAll(controls)].filter(isShown)) {
        if (Math.min(control.offsetWidth, control.offsetHeight) < 48) {
            faults.push(`small target: ${control.ariaLabel}`);
        }
    }

    const AXES = [
        { overflow: 'overflowX', start: 'left', end: 'right' },
        { overflow: 'overflowY', start: 'top', end: 'bottom' },
    ];
    // Glyphs may stand a little taller than their line.
    const SLACK = 5;

    const isCutOff = (text, { overflow, start, end }) => {
        const range = new Range();
        range.selectNodeContents(text);
        const ink = range.getBoundingClientRect();
        // A space at the end of a wrapped line hangs outside it, so widths come from the element.
        let box = start === 'top' ? ink : text.parentElement.getBoundingClientRect();
        for (let holder = text.parentElement; holder.id !== 'root'; holder = holder.parentElement) {
            const style = getComputedStyle(holder);
            const bounds = holder.getBoundingClientRect();
            if (['auto', 'scroll'].includes(style[overflow])) {
                if (bounds[end] - bounds[start] < 48) return true;
                box = bounds;
            } else if (style[overflow] === 'hidden' || holder.matches(controls)) {
                if (box[start] < bounds[start] - SLACK || box[end] > bounds[end] + SLACK)
                    return true;
            }
        }
        return false;
    };

    const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
        const text = texts.currentNode;
        if (!isShown(text.parentElement) || text.parentElement.matches('textarea')) continue;
        if (AXES.some(axis => isCutOff(text, axis))) faults.push(`cut off: ${text.data}`);
    }
    return faults;
};
