<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Porchlight</title>
    <link rel="icon" href="data:," />
    <script>
      // React Native's libraries expect these globals.
      window.global = window;
      window.process = { env: {} };
      window.__DEV__ = false;
    </script>
    <script type="module" src="./main.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <template id="desk">
      <main class="desk">
        <iframe
          title="Porchlight on a phone"
          src="./"
          allow="autoplay; picture-in-picture"
        ></iframe>
        <button type="button">Turn the phone</button>
      </main>
    </template>
  </body>
</html>
