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
      /* React Native's defaults, for the twins in components/. Any other style outweighs :where. */
      :where(.view, .text, .input) {
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
      }
      :where(.view) {
        display: flex;
        flex: none;
        flex-direction: column;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
      }
      :where(.text) {
        font-weight: normal;
        white-space: pre-wrap;
      }
      :where(.text .text) {
        font-weight: inherit;
      }
      :where(.input) {
        display: block;
        width: 100%;
        resize: none;
      }
      :where(.input:not([type='date'], [type='time'])) {
        appearance: none;
      }
      .input::placeholder {
        color: inherit;
        opacity: 0.77;
      }
      :where(.touchable) {
        font: inherit;
        text-align: start;
        background: none;
        cursor: pointer;
        touch-action: manipulation;
      }
      @media (hover: hover) {
        .touchable:hover {
          background-image: linear-gradient(#0c20340a, #0c20340a);
        }
      }
      .touchable:enabled:active {
        background-image: linear-gradient(#0c203429, #0c203429);
      }
      .touchable:enabled:active > :has(img) {
        opacity: 0.7;
      }
      .touchable:disabled {
        background-image: none;
        opacity: 0.45;
        cursor: default;
      }
      :where(.icon) {
        flex: none;
        width: 1em;
        height: 1em;
        font-family: Feather;
        line-height: 1;
      }
      .icon::before {
        content: attr(data-icon);
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. 이 앱을 사용하려면 JavaScript를 켜 주세요.</noscript>
    <div id="root"></div>
  </body>
</html>
