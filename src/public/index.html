<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      @font-face {
        font-family: Feather;
        src: url(/fonts/Feather.ttf);
        font-display: block;
      }
      /* For components/BareInput.web.js. Any other style outweighs :where. */
      :where(input, textarea) {
        box-sizing: border-box;
        display: block;
        width: 100%;
        margin: 0;
        border-style: solid;
        resize: none;
      }
      :where(input:not([type='date'], [type='time'])) {
        appearance: none;
      }
      ::placeholder {
        color: inherit;
        opacity: 0.77;
      }
      @media (hover: hover) {
        :is(button:enabled, [role='radio'], [role='tab'], [role='link']):hover {
          background-image: linear-gradient(#0c20340a, #0c20340a);
        }
      }
      html [data-icon] {
        flex: none;
        width: 1em;
        height: 1em;
        font-family: Feather;
        line-height: 1;
      }
      [data-icon]::before {
        content: attr(data-icon);
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. 이 앱을 사용하려면 JavaScript를 켜 주세요.</noscript>
    <div id="root"></div>
    <script src="/check-browser.js" defer></script>
  </body>
</html>
