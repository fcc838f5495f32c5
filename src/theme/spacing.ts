export const space = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { input: 12, card: 16, chip: 20, sheet: 24, full: 999 } as const;

/** Heights are minimums, so that text can grow. */
export const size = { touch: 48, bar: 56 } as const;

export const shadow = {
    soft: '0 2px 6px #00000014',
    bar: '0 -2px 8px #0000000A',
    cast: (color: string) => `0 4px 10px ${color}40`,
};
