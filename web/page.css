@font-face {
    font-family: NotoSansMono-Regular;
    src: url('../src/assets/fonts/NotoSansMono-Regular.ttf');
}

@font-face {
    font-family: NotoSansMono-Bold;
    src: url('../src/assets/fonts/NotoSansMono-Bold.ttf');
}

html {
    color-scheme: light dark;
    background: light-dark(#e9e8e4, #000);
    overscroll-behavior: none;
    -webkit-tap-highlight-color: transparent;
}

body {
    margin: 0;
}

#root {
    display: flex;
    height: 100dvh;
    max-width: 480px;
    margin: auto;
    overflow: hidden;
    box-shadow: 0 0 32px #0000001a;
}

#root:empty {
    background:
        url('/favicon.svg') center / 96px no-repeat,
        linear-gradient(135deg, #ff4700, #ff8a65);
}

/* Drawn inside, so that a list's edge does not clip it. */
:focus-visible {
    outline-offset: -2px;
}

/* Gesture Handler turns touch scrolling off, in an inline style, on the list that it drags in. */
#drag-list {
    touch-action: pan-y !important;
}
