<?xml version="1.0" encoding="utf-8"?>
<!-- The app's colours, from src/theme. -->
<resources>
  <color name="widget_card">#1b2023</color>
  <color name="widget_sunken">#2b3236</color>
  <color name="widget_text">#eef1f0</color>
  <color name="widget_secondary_text">#a8b0ad</color>
  <color name="widget_accent_text">#44c391</color>
  <color name="widget_accent_tint">#163528</color>
  <color name="widget_error">#ff8a80</color>
</resources>
