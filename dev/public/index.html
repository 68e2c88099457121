<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Microtonal Synthesizer</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0b0d12;
        color-scheme: dark;
      }
      #root {
        display: flex;
        user-select: none;
        -webkit-font-smoothing: antialiased;
        scrollbar-width: none;
      }
      #root * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
