/**
 * Replaces the browser's recogniser with one driven through `window.recogniser`. Playwright's
 * `addInitScript` copies the function's text into the page, so it can use nothing outside itself.
 */
export const installBrowserRecogniser = () => {
    let open = null;
    let words = '';

    const soon = action => void Promise.resolve().then(action);

    const sendResult = (target, transcript, isFinal) => {
        const result = Object.assign([{ transcript, confidence: 0.9 }], { isFinal });
        target?.onresult?.({ resultIndex: 0, results: [result] });
    };

    const endAfter = report => {
        const target = open;
        open = null;
        if (target) {
            report(target);
            soon(() => target.onend?.());
        }
    };

    const say = text => endAfter(target => sendResult(target, text, true));

    const fail = kind => {
        const errors = {
            silence: 'no-speech',
            denied: 'not-allowed',
            unavailable: 'service-not-allowed',
        };
        endAfter(target => target.onerror?.({ error: errors[kind] ?? kind }));
    };

    function ScriptedRecognition() {
        this.start = () => {
            open = this;
            words = '';
            soon(() => this.onstart?.());
        };
        this.stop = () => soon(() => open === this && (words ? say(words) : endAfter(() => {})));
        this.abort = () => open === this && fail('aborted');
    }

    window.SpeechRecognition = window.webkitSpeechRecognition = ScriptedRecognition;
    window.recogniser = {
        say,
        partial: text => {
            words = text;
            sendResult(open, text, false);
        },
        /** Takes silence, denied, unavailable, or a Web Speech error such as network. */
        fail,
        isListening: () => open !== null,
    };
};
