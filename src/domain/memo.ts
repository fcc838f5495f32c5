/** Derives once for each value. Records are replaced, never changed in place, so this is safe. */
export const oncePer = <Source extends object, Result>(derive: (source: Source) => Result) => {
    const results = new WeakMap<Source, Result>();
    return (source: Source): Result => {
        if (!results.has(source)) results.set(source, derive(source));
        return results.get(source) as Result;
    };
};
