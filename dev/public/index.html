<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cupel</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* On a phone a covered screen keeps its layout. Without one, FlashList mounts every row. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* The dev server injects CSS after NativeWind starts, which throws unless this is already set. */
      :root {
        --css-interop-darkMode: media;
      }
    </style>
    <script>
      // A phone has no scheduler.yield, which would let scrypt run ahead of the progress bar.
      window.scheduler = undefined;
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
