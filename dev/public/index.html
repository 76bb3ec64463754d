<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Priwit workbench</title>
    <link rel="icon" href="/favicon.png" />
  </head>
  <body>
    <main id="root"></main>
    <aside id="workbench" aria-label="Workbench"></aside>
  </body>
</html>
