<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Leafwall</title>
    <style>
      html {
        height: 100%;
        background: #e2e8f0;
      }
      /* A phone-wide column. The transform keeps slide-up panels inside it too. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto !important;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
        overflow: hidden;
        background: #f8fafc;
      }
      /* The header would otherwise take another typeface than the rest. */
      h1 {
        font-family:
          -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
