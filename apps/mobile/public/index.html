<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark light" />
    <meta name="theme-color" content="#0b1512" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Poker Companion</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
      }
      /* The app's own background, so that nothing flashes before the script runs. */
      body {
        margin: 0;
        overflow: hidden;
        background: #0b1512;
      }
      @media (prefers-color-scheme: light) {
        body {
          background: #f3f5f0;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Poker Companion needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
