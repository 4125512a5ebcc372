<resources>
  <color name="splashscreen_background">#F7F6FB</color>
  <color name="iconBackground">#ffffff</color>
  <color name="colorPrimary">#0F6AC0</color>
</resources>