<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      /* `page` and `infoInk` of constants/palette.ts, painted before any script has loaded. */
      :root {
        background: #ffffff;
        --focus: #1d4ed8;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          background: #0c0e0d;
          --focus: #bfdbfe;
        }
      }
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
      #announcer {
        position: fixed;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
      :focus-visible {
        outline: 3px solid var(--focus);
        outline-offset: 1px;
      }
      /* Scrolling areas and tabs reach the edge of the window, which would hide a ring outside them. */
      div:not([role]):focus-visible,
      [role='tab']:focus-visible {
        outline-offset: -3px;
      }
    </style>
  </head>
  <body>
    <noscript>Ta aplikacja wymaga JavaScriptu. This app needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcer" aria-live="assertive"></div>
  </body>
</html>
