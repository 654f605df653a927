<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Postreel development</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/page/page.css" />
  </head>
  <body>
    <iframe id="phone" title="Postreel" allow="clipboard-read; clipboard-write"></iframe>
    <aside>
      <h1>Postreel development</h1>
      <label><input id="airplane-mode" type="checkbox" role="switch" /> Airplane mode</label>
      <h2>Test logins</h2>
      <div id="logins"></div>
      <h2>Mail</h2>
      <div id="mails" class="inbox"></div>
      <h2>Pushes</h2>
      <div id="pushes" class="inbox"></div>
    </aside>
    <script type="module" src="/dev/page/page.js"></script>
  </body>
</html>
