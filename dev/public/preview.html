<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Senda preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <template id="framed">
      <iframe title="Senda on a phone"></iframe>
      <aside id="controls">Building the app. The first start takes a minute.</aside>
    </template>
    <template id="frameless">
      <div id="root"></div>
      <script src="/dev/index.bundle?platform=web&dev=true"></script>
    </template>
    <script>
      // The frame is an iframe of this same page, so that the app measures a phone-sized window.
      const url = new URL(location.href);
      const mode = url.searchParams.get('frame') === 'none' ? 'frameless' : 'framed';
      const content = document.importNode(document.getElementById(mode).content, true);
      url.searchParams.set('frame', 'none');
      content.querySelector('iframe')?.setAttribute('src', url);
      document.body.className = mode;
      document.body.append(content);
    </script>
  </body>
</html>
