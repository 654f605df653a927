<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Postreel</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/preview.css" />
    <style>
      @font-face {
        font-family: 'NotoSerif-Bold';
        src: url('/dev/fonts/NotoSerif-Bold.ttf');
      }
      @font-face {
        font-family: 'MaterialIcons-Regular';
        src: url('/dev/fonts/MaterialIcons.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        background: white !important;
      }
      /* A covered screen keeps its layout, as on a phone. At height 0, FlashList renders every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=false&minify=false"></script>
  </body>
</html>
