<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#130808" />
    <meta
      name="description"
      content="Find tonight's events, get in by QR and order from your seat."
    />
    <title>Handstamp</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #130808;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/icon-192.png') center / 96px no-repeat;
      }
    </style>
    <script src="/register-service-worker.js" defer></script>
  </head>
  <body>
    <noscript>Handstamp needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
