<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  style="@style/WidgetCard"
  android:gravity="center_vertical">

  <ImageView
    android:id="@+id/trip_picture"
    style="@style/WidgetPicture"
    android:layout_width="0dp"
    android:layout_height="match_parent"
    android:layout_weight="1" />

  <LinearLayout
    android:layout_width="0dp"
    android:layout_height="wrap_content"
    android:layout_marginStart="12dp"
    android:layout_marginEnd="4dp"
    android:layout_weight="1"
    android:orientation="vertical">

    <TextView
      android:id="@+id/trip_name"
      style="@style/WidgetText.Heading"
      android:maxLines="2"
      android:textSize="22sp" />

    <TextView
      android:id="@+id/trip_dates"
      style="@style/WidgetText.Fact"
      android:layout_marginTop="2dp"
      android:maxLines="2" />

    <TextView
      android:id="@+id/trip_countdown"
      style="@style/WidgetText.Countdown"
      android:layout_marginTop="8dp"
      android:background="@drawable/widget_tile"
      android:paddingStart="10dp"
      android:paddingTop="4dp"
      android:paddingEnd="10dp"
      android:paddingBottom="4dp" />
  </LinearLayout>
</LinearLayout>
