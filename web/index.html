<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Video Desk</title>
    <link rel="icon" href="../assets/icon.svg" />
  </head>
  <body>
    <div id="root"></div>
    <noscript>Video Desk needs JavaScript.</noscript>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
