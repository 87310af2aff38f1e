<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>Mikor</title>
    <link rel="icon" href="data:," />
    <script type="module" src="/main.ts"></script>
  </head>
  <body>
    <div id="root"></div>
    <div id="announcements" class="visually-hidden" role="status"></div>
  </body>
</html>
