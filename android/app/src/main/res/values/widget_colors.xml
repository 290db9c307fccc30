<?xml version="1.0" encoding="utf-8"?>
<!-- The app's colours, from src/theme. -->
<resources>
  <color name="widget_card">#ffffff</color>
  <color name="widget_sunken">#e9eeeb</color>
  <color name="widget_text">#18211d</color>
  <color name="widget_secondary_text">#59635e</color>
  <color name="widget_accent">#0c9466</color>
  <color name="widget_accent_text">#0a6f4d</color>
  <color name="widget_accent_tint">#e6f4ed</color>
  <color name="widget_booked">#8fd5b7</color>
  <color name="widget_error">#b3261e</color>
</resources>
