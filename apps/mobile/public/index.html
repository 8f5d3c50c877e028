<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark light" />
    <title>%WEB_TITLE%</title>
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 32'%3E%3Crect width='32' height='32' rx='9' fill='%23FFC53D'/%3E%3Cpath d='M7 15 24 8l-7 17-2-8z' fill='%2314110A'/%3E%3C/svg%3E"
    />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        overflow: hidden;
        background: light-dark(#f4f6f9, #0b0e13);
      }
      svg {
        flex-shrink: 0;
      }
    </style>
  </head>
  <body>
    <noscript>Car Meet Map needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
