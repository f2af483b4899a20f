<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Dewlight</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#c8dad3, #071011);
      }
      body {
        overflow: hidden;
        background: light-dark(#f2f6f5, #0e1a1b);
      }
      #root {
        display: flex;
      }
      #building {
        margin: auto;
        color: light-dark(#56636f, #9db3b0);
        font:
          16px system-ui,
          sans-serif;
      }
      /* The transform also confines fixed-position popups to the phone frame. */
      @media (min-width: 700px) {
        html:not(.unframed) {
          display: grid;
          place-items: center;
          overflow: hidden;
        }
        html:not(.unframed) body {
          width: 390px;
          height: min(844px, 100vh);
          border-radius: 28px;
          box-shadow: 0 12px 48px rgb(15 122 114 / 25%);
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root" role="main"><p id="building">Building the preview…</p></div>
    <script>
      const parameters = new URLSearchParams(location.search);
      const isProduction = parameters.get('build') === 'production';
      document.documentElement.classList.toggle(
        'unframed',
        parameters.get('frame') === 'off',
      );
      const script = document.createElement('script');
      script.src = `/dev/index.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}`;
      script.onerror = () => {
        document.getElementById('building').textContent =
          'The preview did not build. See the terminal.';
      };
      document.body.append(script);
    </script>
  </body>
</html>
