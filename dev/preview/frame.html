<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Crosslace</title>
    <link rel="icon" href="/logo.svg" />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #dcd8cb;
      }
      iframe {
        width: 390px;
        height: min(844px, 96vh);
        border: 0;
        border-radius: 28px;
        background: #141210;
        box-shadow: 0 20px 60px #14121033;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Crosslace at phone size"></iframe>
  </body>
</html>
