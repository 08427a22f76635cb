<!doctype html>
<html lang="en" data-version="{{version}}" data-build="{{build}}">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta
      name="theme-color"
      content="#FFFFFF"
      media="(prefers-color-scheme: light)" />
    <meta
      name="theme-color"
      content="#0D1B2A"
      media="(prefers-color-scheme: dark)" />
    <title>Punchwell</title>
    <link rel="icon" href="/app/icon.svg" />
    <link rel="apple-touch-icon" href="/app/icon-180.png" />
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="stylesheet" href="{{styles}}" />
    <script defer src="{{script}}"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>
      Punchwell needs JavaScript.
      <span lang="es">Punchwell necesita JavaScript.</span>
    </noscript>
  </body>
</html>
