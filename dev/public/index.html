<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Aurora Alert</title>
    <style>
      html {
        display: flex;
        height: 100%;
        overflow: hidden;
        background: #070b16;
        color-scheme: dark;
      }
      body {
        width: 100%;
        height: 100%;
        margin: auto;
        overflow: hidden;
        background: #070b16;
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        scrollbar-width: none;
      }
      /* Gesture Handler's web build resets touch-action, so a touch on a chart would not scroll. */
      [data-testid$='-chart'] {
        touch-action: pan-y !important;
      }
      /* A wide window shows the app at phone size. The transform keeps modals inside the frame. */
      @media (min-width: 600px) {
        html {
          background: #2a2f3d;
        }
        body {
          width: 390px;
          height: min(844px, 100%);
          border-radius: 28px;
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
