<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="description"
      content="Scenelamp turns a tablet or phone into a control room for OBS Studio, straight over your Wi-Fi."
    />
    <title>Scenelamp</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <script type="module" src="/src/main.tsx"></script>
  </head>
  <body>
    <div id="site"></div>
    <noscript
      >This website needs JavaScript. <span lang="de">Diese Website braucht JavaScript.</span></noscript
    >
  </body>
</html>
