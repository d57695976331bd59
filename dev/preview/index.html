<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Standboard preview</title>
  </head>
  <body>
    <main id="phone"><div id="app"></div></main>
    <aside id="panel" aria-label="Development tools"></aside>
  </body>
</html>
