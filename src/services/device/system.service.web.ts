import type { SystemService } from '../../types/platform';
import { listenTo } from '../core/windowEvents.web';

// The app has one address. One extra history entry turns the browser's Back into an event.
const BACK_ENTRY = 'aislewalk-back';
const backHandlers: (() => void)[] = [];

const armBack = () => {
    if (history.state !== BACK_ENTRY) history.pushState(BACK_ENTRY, '');
};

listenTo(['popstate'], () => {
    if (history.state === BACK_ENTRY) return;
    const handler = backHandlers.at(-1);
    if (!handler) return history.back();
    armBack();
    handler();
});

export const systemService: SystemService = {
    onBack: handler => {
        backHandlers.push(handler);
        armBack();
        return () => void backHandlers.splice(backHandlers.lastIndexOf(handler), 1);
    },
    onBackground: listener =>
        listenTo(['visibilitychange', 'pagehide'], event => {
            if (event.type === 'pagehide' || document.visibilityState === 'hidden') listener();
        }),
    holdOpen: () => listenTo(['beforeunload'], event => event.preventDefault()),
    setAppearance: appearance => {
        document.documentElement.style.colorScheme =
            appearance === 'system' ? 'light dark' : appearance;
    },
};
