type Fields = Record<string, unknown>;

const same = (a: unknown, b: unknown) => a === b || JSON.stringify(a) === JSON.stringify(b);

/** One value before a change, after it, and as it is now. */
export interface Stages<Value> {
    before: Value;
    after: Value;
    now: Value;
}

export const stagesOf = <Whole, Part>(
    { before, after, now }: Stages<Whole>,
    part: (whole: Whole) => Part,
): Stages<Part> => ({ before: part(before), after: part(after), now: part(now) });

/** Takes back a change, unless the value has been changed again since. */
export const revertValue = <Value>({ before, after, now }: Stages<Value>) =>
    same(now, after) ? before : now;

export const revertFields = <Value extends object>(stages: Stages<Value>) =>
    Object.fromEntries(
        Object.keys(stages.now).map(field => [
            field,
            revertValue(stagesOf(stages, value => (value as Fields)[field])),
        ]),
    ) as Value;

/** Takes back a change entry by entry, so what was added, edited or removed since stays so. */
export const revertEntries = <Entry>(stages: Stages<Entry[]>, idOf: (entry: Entry) => string) => {
    if (stages.before === stages.after) return stages.now;
    if (stages.now === stages.after) return stages.before;
    const byId = stagesOf(stages, entries => new Map(entries.map(entry => [idOf(entry), entry])));
    const ids = new Set([...byId.before.keys(), ...byId.now.keys()]);
    return Array.from(ids).flatMap(id => revertValue(stagesOf(byId, map => map.get(id))) ?? []);
};
