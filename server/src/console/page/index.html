<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Porchlight</title>
    <link rel="icon" href="lamp.svg" />
    <link rel="stylesheet" href="styles/colors.css" />
    <link rel="stylesheet" href="styles/base.css" />
    <link rel="stylesheet" href="styles/layout.css" />
    <link rel="stylesheet" href="styles/controls.css" />
    <link rel="stylesheet" href="styles/surfaces.css" />
    <link rel="stylesheet" href="styles/sections.css" />
    <link rel="stylesheet" href="styles/imports.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <noscript>The console needs JavaScript. Allow it for this page.</noscript>
    <div id="page"></div>
    <div id="toast" role="status"></div>
  </body>
</html>
