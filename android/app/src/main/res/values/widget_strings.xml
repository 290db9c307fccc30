<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="widget_balance">Balance</string>
  <string name="widget_balance_description">Your leave: used, booked and left.</string>
  <string name="widget_next_trip">Next trip</string>
  <string name="widget_next_trip_description">A postcard that counts down the days.</string>
  <string name="widget_leave">Leave</string>
  <string name="widget_full_stop">.</string>
  <string name="widget_used">used</string>
  <string name="widget_booked">booked</string>
  <string name="widget_left">left</string>
  <string name="widget_locked">Widgets are locked</string>
  <string name="widget_locked_hint">Tap to unlock</string>
  <string name="widget_needs_app">Open Longaway</string>
  <string name="widget_needs_app_hint">Tap to update</string>
  <string name="widget_no_trip">No trip planned</string>
  <string name="widget_no_trip_hint">Tap to explore</string>
</resources>
