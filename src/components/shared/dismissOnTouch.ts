import type { ViewProps } from 'react-native';

/** Props for something that is in the way and is no control, such as a scrim. */
export const dismissOnTouch = (dismiss: () => void): ViewProps => ({
    onStartShouldSetResponder: () => true,
    onResponderRelease: event => {
        // A browser would otherwise go on to click whatever lies beneath.
        event.preventDefault();
        dismiss();
    },
});
