<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Punchwell</title>
    <link rel="icon" href="/preview/icon.svg" />
    <link rel="stylesheet" href="/preview/fonts/all.css" />
    <link rel="stylesheet" href="/preview/web.css" />
    <link rel="stylesheet" href="/preview/app.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/preview/bundle.js"></script>
  </body>
</html>
