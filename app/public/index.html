<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/favicon.png" type="image/png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <!-- The page and action colours of ui/palette.ts, for the browser's bars and what shows before the app has loaded. -->
    <meta name="theme-color" content="#fbf9f5" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#191816" media="(prefers-color-scheme: dark)" />
    <style>
      :root { --focus: #1b5e9e; background: #fbf9f5; }
      @media (prefers-color-scheme: dark) { :root { --focus: #8bbdf0; background: #191816; } }
      html, body, #root { height: 100%; }
      body { overflow: hidden; }
      #root { display: flex; }
      :focus-visible { outline: 2px solid var(--focus); outline-offset: -2px; }
      [role="button"]:focus-visible { outline-offset: 1px; }
    </style>
  </head>
  <body>
    <noscript>Workspace Wiki needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
