<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Video Desk</title>
    <script type="module" src="./main.tsx"></script>
  </head>
  <body></body>
</html>
