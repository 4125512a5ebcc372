<resources>
  <color name="splashscreen_background">#12102B</color>
  <color name="colorPrimary">#7DBEFF</color>
</resources>
