<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Mikor</title>
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FFFFFF" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#161618" />
    <link rel="icon" type="image/svg+xml" href="../artwork/app-icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="stylesheet" href="./styles.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <div id="root">
      <div class="launch-screen">
        <img class="app-icon" src="/icon-192.png" alt="Mikor" width="72" height="72" />
        <noscript>
          <p lang="hu">A Mikor használatához kapcsold be a JavaScriptet.</p>
          <p>Turn on JavaScript to use Mikor.</p>
        </noscript>
      </div>
    </div>
    <div id="announcements" class="visually-hidden" role="status"></div>
  </body>
</html>
