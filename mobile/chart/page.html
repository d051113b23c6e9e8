<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'sha256-SCRIPT_HASH'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no" />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        -webkit-touch-callout: none;
      }

      /* klinecharts claims every touch. gestures.ts decides which ones scroll the screen. */
      body * {
        touch-action: pan-y !important;
        overscroll-behavior: auto !important;
      }
    </style>
  </head>
  <body>
    <script></script>
  </body>
</html>
