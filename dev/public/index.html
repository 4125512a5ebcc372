<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- Expo would load the production entry here, and that needs a phone. -->
    <meta http-equiv="refresh" content="0; url=/preview.html" />
    <title>Senda</title>
  </head>
</html>
