<resources>
  <color name="splashscreen_background">#14171a</color>
</resources>
