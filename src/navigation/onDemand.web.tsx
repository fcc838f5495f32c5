import { useEffect, useState, type ComponentType } from 'react';

const AFTER_LAUNCH_MS = 500;

const waiting: (() => Promise<unknown>)[] = [];

/** Like React.lazy, which would hold each screen back for Suspense's 300 ms of fallback. */
export const onDemand = (load: () => Promise<ComponentType>) => {
    let Loaded: ComponentType | undefined;
    const prepare = async () => (Loaded = await load());
    waiting.push(prepare);

    const Screen = () => {
        const [, setReady] = useState(Loaded !== undefined);
        const [failure, setFailure] = useState<Error>();
        useEffect(() => void prepare().then(() => setReady(true), setFailure), []);
        if (failure) throw failure;
        return Loaded && <Loaded />;
    };
    return () => Screen;
};

/** Once a screen is up, fetches the others, since the connection may not last into the shop. */
export const useLoadTheRest = () =>
    useEffect(() => {
        // A screen that fails here tries again when it is opened, and reports it then.
        const loadAll = () => void Promise.allSettled(waiting.splice(0).map(prepare => prepare()));
        const timer = setTimeout(loadAll, AFTER_LAUNCH_MS);
        return () => clearTimeout(timer);
    }, []);
