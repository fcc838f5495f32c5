<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="theme-color" content="#FF4700" />
        <meta name="description" content="Your grocery list, in the order you walk the store." />
        <title>Aislewalk</title>
        <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
        <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
        <!-- Fetched alongside the script, so that the first rows are laid out once. -->
        <link
            rel="preload"
            as="font"
            href="../src/assets/fonts/NotoSansMono-Regular.ttf"
            crossorigin
        />
        <link
            rel="preload"
            as="font"
            href="../src/assets/fonts/NotoSansMono-Bold.ttf"
            crossorigin
        />
        <link rel="stylesheet" href="./page.css" />
    </head>
    <body>
        <div id="root"></div>
        <!-- A browser would otherwise wait for the first text before it reads the fonts in. -->
        <script>
            document.fonts.forEach(font => font.load());
        </script>
        <script type="module" src="./main.tsx"></script>
    </body>
</html>
