<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Midmar</title>
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 32'%3E%3Crect width='32' height='32' rx='7' fill='%23027683'/%3E%3Crect x='5' y='10' width='22' height='12' rx='6' fill='none' stroke='%23fff' stroke-width='2'/%3E%3Ccircle cx='21' cy='10' r='3' fill='%23E5A83B'/%3E%3C/svg%3E" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
