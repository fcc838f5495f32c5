const light = {
    brand: '#FF4700',
    brandSoft: '#FF8A65',
    header: '#FF4700',
    headerChip: '#C23600',
    // White on the brand orange is 3.4:1, enough for large bold text alone. Hence these two.
    fill: '#D63C00',
    accent: '#C23600',
    accentOnWhite: '#C23600',
    white: '#FFFFFF',
    tint: '#FFF1EB',
    tintLine: '#FFCDB8',
    go: '#2E7D32',
    goDeep: '#1B5E20',
    goMark: '#2E7D32',
    page: '#FAFAFA',
    surface: '#FFFFFF',
    bar: '#FFFFFFF0',
    quiet: '#F3F4F6',
    line: '#ECECEC',
    outline: '#8A8A8A',
    disabled: '#E0E0E0',
    text: '#1A1A1A',
    muted: '#6B6B6B',
    warning: '#92400E',
    warningFill: '#FEF3C7',
    error: '#C62828',
    errorFill: '#FEF2F2',
    danger: '#C62828',
    ink: '#1A1A1A',
    toast: '#1A1A1A',
    onToast: '#FFAB8A',
    scrim: '#00000080',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
    ...light,
    header: '#8F2800',
    headerChip: '#6E1F00',
    accent: '#FF8A5C',
    tint: '#33190F',
    tintLine: '#6B2E14',
    goMark: '#4CAF50',
    page: '#121212',
    surface: '#1E1E1E',
    bar: '#1E1E1EF0',
    quiet: '#2A2A2A',
    line: '#2E2E2E',
    disabled: '#2E2E2E',
    text: '#F5F5F5',
    muted: '#A8A8A8',
    warning: '#FCD34D',
    warningFill: '#3A2A08',
    error: '#FF8A80',
    errorFill: '#3B1616',
    toast: '#3A3A3A',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;
