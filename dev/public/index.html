<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Skerry</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* iOS has no focus ring on text fields, no permanent scroll bars and no text selection. */
      input,
      textarea {
        outline: none;
      }
      [data-testid="phone-column"],
      [data-testid="phone"] * {
        scrollbar-width: none;
      }
      [data-testid="phone"] {
        user-select: none;
      }
      /* Focusing a field in a sheet that is still sliding in must not scroll the screen. */
      div[data-testid="app"],
      div[data-testid="phone"] > div {
        overflow: clip;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
