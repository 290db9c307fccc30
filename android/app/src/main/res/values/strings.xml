<resources>
  <string name="app_name">Longaway</string>
</resources>