<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Crosslace</title>
    <link rel="icon" href="/logo.svg" />
    <style>
      /* FONT_FACES */
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
    <script>
      if (window === top && innerWidth > 600) location.replace('/frame');
      // A phone has its fonts offline too, so none waits for its first use.
      document.fonts.forEach(font => font.load());
    </script>
  </head>
  <body data-api-port="API_PORT">
    <div id="root"></div>
    <script src="BUNDLE_URL"></script>
  </body>
</html>
