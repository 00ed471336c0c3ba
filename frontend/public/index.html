<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <!-- Most boxers are children: their names stay out of search engines. -->
    <meta name="robots" content="noindex" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #f3f7f4;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0b1118;
          color-scheme: dark;
        }
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The web's splash screen, until the app has started. */
      #root:empty {
        background: url('/favicon.ico') center / 48px no-repeat;
      }
      :focus-visible {
        outline: 2px solid #059669;
      }
    </style>
  </head>
  <body>
    <noscript>Включите JavaScript. JavaScript-ті қосыңыз.</noscript>
    <div id="root"></div>
  </body>
</html>
