<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Family Account sandbox</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/sandbox.css" />
    <script defer src="/sandbox.js"></script>
  </head>
  <body></body>
</html>
