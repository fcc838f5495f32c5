declare module '*.mp4' {
    /** An address from Vite. Metro gives an asset's number, which the phones' player takes alike. */
    const source: string;
    export default source;
}
