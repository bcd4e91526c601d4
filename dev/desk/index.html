<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>Kissmile preview</title>
    <link rel="icon" href="/dev/icon.png" />
    <link rel="stylesheet" href="/dev/files/desk/controls.css" />
    <link rel="stylesheet" href="/dev/files/desk/handset.css" />
    <script type="module" src="/dev/files/desk/main.js"></script>
  </head>
  <body>
    <form id="world" class="controls" aria-label="Server and clock">
      <h1><img src="/dev/icon.png" alt="" /> Kissmile</h1>
      <button type="button" name="sampleCouple" class="main">Sign in a sample couple</button>
      <button type="button" name="distantCouple">The same, in Paris and Taipei</button>
      <fieldset>
        <legend>Clock</legend>
        <output name="time"></output>
        <button type="button" name="toNight">Go to 23:10</button>
        <button type="button" name="skipHours">Skip 6 hours</button>
        <input type="datetime-local" name="targetTime" aria-label="Date and time" required />
        <button type="button" name="setClock">Go to that time</button>
        <button type="button" name="realTime">Back to the real time</button>
      </fieldset>
      <label>
        Server
        <select name="fault">
          <option value="">Works</option>
          <option value="delay">Answers after 2 s</option>
          <option value="fail">Fails writes with 503</option>
          <option value="fail-reads">Fails reads with 503</option>
          <option value="drop-reply">Saves writes, drops the reply</option>
          <option value="conflict">Refuses writes with 409</option>
        </select>
      </label>
      <h2>Mail and SMS</h2>
      <ol id="messages" aria-label="Mail and SMS"></ol>
    </form>

    <template id="message">
      <li><b></b><span></span></li>
    </template>

    <template id="notification">
      <button class="notification"><img src="/dev/icon.png" alt="" /><b></b><span></span></button>
    </template>

    <template id="phone">
      <section class="phone">
        <div class="handset">
          <div class="lock-screen">
            <time></time>
            <div class="tray" role="log" aria-label="Notifications"></div>
            <button class="app-icon"><img src="/dev/icon.png" alt="" />Open Kissmile</button>
          </div>
          <div class="status-bar"><time></time><span class="signs"></span></div>
          <div class="banner" role="status" aria-label="Banner"></div>
          <div class="snackbar" role="status" aria-label="Snackbar"></div>
        </div>
        <form class="controls">
          <label>
            Network
            <select name="network">
              <option value="online">Online</option>
              <option value="airplane">Airplane mode</option>
              <option value="hanging">Calls hang</option>
            </select>
          </label>
          <label>
            Location
            <select name="locationAccess">
              <option value="precise">Allowed</option>
              <option value="approximate">Approximate</option>
              <option value="denied">Denied</option>
              <option value="off">Switched off</option>
            </select>
          </label>
          <label>
            City
            <select name="city">
              <option value="">This computer’s</option>
              <option value="Pacific/Auckland en-NZ">Auckland</option>
              <option value="Europe/Berlin de-DE">Berlin</option>
              <option value="America/Los_Angeles en-US">Los Angeles</option>
              <option value="America/Mexico_City es-MX">Mexico City</option>
              <option value="America/New_York en-US">New York</option>
              <option value="Europe/Paris fr-FR">Paris</option>
              <option value="Asia/Taipei zh-TW">Taipei</option>
              <option value="Asia/Tokyo ja-JP">Tokyo</option>
            </select>
          </label>
          <label>
            Face unlock
            <select name="screenLock">
              <option value="accepts">Knows you</option>
              <option value="rejects">Rejects you</option>
              <option value="absent">Not set up</option>
            </select>
          </label>
          <label>
            Large text
            <select name="fontScale">
              <option value="1">Off</option>
              <option value="1.235">124%</option>
              <option value="1.5">150%</option>
              <option value="2">200% (Android)</option>
              <option value="3.571">357% (iOS)</option>
            </select>
          </label>
          <fieldset>
            <legend>Phone</legend>
            <label
              ><input type="checkbox" name="allowsNotifications" checked /> Notifications</label
            >
            <label><input type="checkbox" name="allowsCamera" checked /> Camera</label>
            <label><input type="checkbox" name="dark" /> Dark mode</label>
            <label><input type="checkbox" name="small" /> Small screen</label>
          </fieldset>
          <fieldset name="driving">
            <legend>Drive</legend>
            <button type="button" name="drive">Between the pins</button>
            <label class="file"
              >From a file<input type="file" name="recording" accept=".json"
            /></label>
            <output name="progress" aria-label="Drive progress"></output>
          </fieldset>
          <fieldset>
            <legend>App</legend>
            <button type="button" name="lock">Lock the phone</button>
            <button type="button" name="kill">Kill the app</button>
            <button type="button" name="wake">Background task</button>
            <button type="button" name="openLink">Open a link</button>
          </fieldset>
        </form>
      </section>
    </template>
  </body>
</html>
