<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <!-- The page and action colours of ui/theme.ts, for what shows before the app has loaded. -->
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
