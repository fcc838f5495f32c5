/** Listens on the window, and returns the function that stops listening. */
export const listenTo = (events: string[], listener: (event: Event) => void) => {
    events.forEach(event => window.addEventListener(event, listener));
    return () => events.forEach(event => window.removeEventListener(event, listener));
};
