import { create } from 'zustand';

export type FilterName = 'all' | 'selected' | 'usuals';

/** What Main is showing. None of it is saved. */
interface Picking {
    query: string;
    /** An object, so that choosing the same filter again reads the selections afresh. */
    filter: { name: FilterName };
    /** The key of the item whose comment field is open. */
    commenting: string | null;
}

export const usePicking = create<Picking>(() => ({
    query: '',
    filter: { name: 'all' },
    commenting: null,
}));

export const setQuery = (query: string) => usePicking.setState({ query, commenting: null });

export const setFilter = (name: FilterName) =>
    usePicking.setState({ filter: { name }, commenting: null });

export const openComment = (key: string) => usePicking.setState({ commenting: key });

export const closeComment = (key: string) => {
    if (usePicking.getState().commenting === key) usePicking.setState({ commenting: null });
};

export const resetPicking = () => usePicking.setState(usePicking.getInitialState(), true);
