import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette, type Scheme } from './colors';

export const SchemeContext = createContext<Scheme>('light');

export const usePalette = () => palettes[useContext(SchemeContext)];

/** A hook that gives one StyleSheet, built once for each colour scheme that is used. */
export const themed = <Styles extends StyleSheet.NamedStyles<Styles>>(
    build: (colors: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
) => {
    const sheets: Partial<Record<Scheme, Styles>> = {};
    const useStyles = (): Styles => {
        const scheme = useContext(SchemeContext);
        return (sheets[scheme] ??= StyleSheet.create<Styles>(build(palettes[scheme])));
    };
    return useStyles;
};
