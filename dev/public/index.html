<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Password Refresh Coach preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <script src="/dev/index.bundle?platform=web&dev=true" defer></script>
  </head>
  <!-- The closing tag of this element is omitted: the Expo CLI would inject the phone's entry point there. -->
  <body>
    <aside id="preview-panel" aria-label="Preview">
      <details>
        <summary>Preview: breach results are stand-in data</summary>
        <p>This is the phone app with stand-ins for the device. It contacts no server. Use sample data only.</p>
        <h2>Sample exports</h2>
        <ul>
          <li><a href="/samples/chrome-400-logins.csv" download>Chrome CSV, 400 logins</a></li>
          <li><a href="/samples/chrome-passwords.csv" download>Chrome CSV</a></li>
          <li><a href="/samples/safari-passwords.csv" download>Safari CSV</a></li>
          <li><a href="/samples/safari-export.zip" download>Safari ZIP</a></li>
        </ul>
        <h2>Last site opened</h2>
        <p id="opened-url">None</p>
        <h2>Scenarios</h2>
        <p><a href="/">No scenario: your own data, kept over a reload</a></p>
        <ul id="scenario-list"></ul>
      </details>
    </aside>
    <div id="root"></div>
