<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Punchwell preview</title>
    <link rel="icon" href="/preview/icon.svg" />
    <link rel="stylesheet" href="/preview/fonts/all.css" />
    <link rel="stylesheet" href="/preview/layout.css" />
    <link rel="stylesheet" href="/preview/panel.css" />
    <script type="module" src="/preview/panel.js"></script>
  </head>
  <body>
    <header>
      <img src="/preview/icon.svg" alt="" width="40" height="40" />
      <div>
        <h1>Punchwell preview</h1>
        <p id="advice">Pick a test login, then tap Clock In.</p>
      </div>
      <button id="desk" aria-pressed="false">Desk size</button>
      <button id="drawer" aria-expanded="false" aria-controls="panel">
        Panel
      </button>
    </header>

    <main class="phone">
      <iframe id="app" title="Punchwell" allow="camera"></iframe>
      <p id="away" hidden>Punchwell is in the background</p>
    </main>

    <aside id="panel" aria-label="Preview panel">
      <section>
        <h2>
          Test logins
          <small id="hint" role="status">Click one to sign in</small>
        </h2>
        <div id="logins"></div>
        <button id="kiosk" hidden>Open a demo kiosk</button>
        <p id="no-logins" hidden>
          This database has no demo team. Sign in with any address that it
          knows.
        </p>
      </section>

      <section aria-labelledby="mail-title">
        <h2>
          <span id="mail-title">Latest mail</span> <small id="mail-to"></small>
        </h2>
        <p id="no-mail">Nothing yet. Sign-in codes arrive here.</p>
        <div id="mail" hidden>
          <button
            id="code"
            title="Enter this code in the app, or copy it"></button>
          <details>
            <summary id="mail-subject"></summary>
            <p id="mail-text"></p>
          </details>
        </div>
      </section>

      <form id="controls" autocomplete="off">
        <fieldset>
          <legend>
            Position
            <select name="site" aria-label="Measured from" hidden></select>
          </legend>
          <label
            ><input type="radio" name="position" value="onSite" />On site</label
          >
          <label
            ><input type="radio" name="position" value="away" />800 m
            away</label
          >
          <label><input type="radio" name="position" value="weak" />Weak</label>
          <label
            ><input
              type="radio"
              name="position"
              value="approximate" />Approximate</label
          >
          <label><input type="radio" name="position" value="off" />Off</label>
          <label
            ><input type="radio" name="position" value="denied" />Denied</label
          >
          <input
            name="coordinates"
            aria-label="Exact coordinates"
            placeholder="Or latitude, longitude" />
        </fieldset>
        <fieldset>
          <legend>Camera</legend>
          <label
            ><input type="radio" name="camera" value="enrolled" />Enrolled
            face</label
          >
          <label
            ><input type="radio" name="camera" value="other" />Another
            face</label
          >
          <label
            ><input type="radio" name="camera" value="printed" />A printed
            photo</label
          >
          <label
            ><input type="radio" name="camera" value="noFace" />No face</label
          >
          <label
            ><input type="radio" name="camera" value="webcam" />Webcam</label
          >
          <label
            ><input type="radio" name="camera" value="denied" />Denied</label
          >
        </fieldset>
        <div class="switches">
          <label
            ><input
              type="checkbox"
              role="switch"
              name="offline" />Offline</label
          >
          <label
            ><input type="checkbox" role="switch" name="background" />In the
            background</label
          >
        </div>
      </form>

      <footer>
        <a href="/" target="_blank" rel="noopener">Open a second phone</a>
        <button id="restart">Restart the app</button>
        <button id="reset">Reset the demo</button>
      </footer>
    </aside>

    <template id="login">
      <button><strong></strong> <span></span> <small></small></button>
    </template>
  </body>
</html>
