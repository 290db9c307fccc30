<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  style="@style/WidgetCard"
  android:orientation="vertical">

  <ImageView
    android:id="@+id/trip_picture"
    style="@style/WidgetPicture"
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1" />

  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="vertical"
    android:padding="6dp">
    <TextView
      android:id="@+id/trip_name"
      style="@style/WidgetText.Heading" />
    <TextView
      android:id="@+id/trip_countdown"
      style="@style/WidgetText.Countdown" />
  </LinearLayout>
</LinearLayout>
