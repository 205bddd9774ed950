<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light" />
    <link rel="icon" href="./ui/favicon.svg" />
    <title>Video call</title>
    <script type="module" src="./main.tsx"></script>
  </head>
  <body></body>
</html>
