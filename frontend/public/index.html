<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- The page shrinks for an on-screen keyboard, so that the composer stays above it. -->
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* No line starts with a small kana or a long vowel mark. */
        line-break: strict;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>JavaScriptを有効にしてください。 Please turn on JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
