<?xml version="1.0" encoding="utf-8"?>
<!-- The three-hourly update catches a midnight alarm that the system dropped. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
  android:description="@string/widget_balance_description"
  android:initialLayout="@layout/widget_notice"
  android:minWidth="110dp"
  android:minHeight="110dp"
  android:minResizeWidth="110dp"
  android:minResizeHeight="110dp"
  android:previewImage="@drawable/widget_balance_preview"
  android:resizeMode="horizontal|vertical"
  android:targetCellWidth="2"
  android:targetCellHeight="2"
  android:updatePeriodMillis="10800000"
  android:widgetCategory="home_screen" />
