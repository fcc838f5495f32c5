<!doctype html>
<meta charset="utf-8" />
<title>Intro video stage</title>
<link rel="icon" href="data:," />
<style>
    @font-face {
        font-family: Bold;
        src: url('/src/assets/fonts/NotoSansMono-Bold.ttf');
    }
</style>
<canvas></canvas>
