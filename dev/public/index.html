<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #152a45;
        /* Matches iOS, where the app breaks Korean between words. */
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* The app draws its own focus border. */
      input:focus,
      textarea:focus {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      .device-notice {
        position: fixed;
        inset: 12px 12px auto;
        z-index: 100000;
        max-width: 420px;
        margin: auto;
        padding: 12px 16px;
        border-radius: 14px;
        background: #202124;
        box-shadow: 0 6px 24px rgb(0 0 0 / 35%);
        color: #fff;
        font:
          14px/20px system-ui,
          sans-serif;
        overflow-wrap: anywhere;
        white-space: pre-wrap;
      }
      .device-notice strong {
        display: block;
        color: #e6c65c;
      }
      .device-notice button {
        float: right;
        margin-left: 12px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
