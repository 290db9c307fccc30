<resources>
  <color name="splashscreen_background">#eef2f0</color>
  <color name="colorPrimary">#0c9466</color>
</resources>
