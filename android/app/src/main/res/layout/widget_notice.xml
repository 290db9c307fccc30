<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  style="@style/WidgetCard"
  android:gravity="center"
  android:orientation="vertical">

  <ImageView
    android:id="@+id/notice_icon"
    android:layout_width="44dp"
    android:layout_height="44dp"
    android:background="@drawable/widget_tile"
    android:importantForAccessibility="no"
    android:scaleType="center"
    android:src="@drawable/widget_icon_refresh" />

  <TextView
    android:id="@+id/notice_title"
    style="@style/WidgetText.Heading"
    android:layout_marginTop="8dp"
    android:gravity="center"
    android:maxLines="2"
    android:text="@string/app_name"
    android:textSize="15sp" />

  <TextView
    android:id="@+id/notice_hint"
    style="@style/WidgetText.Fact"
    android:layout_marginTop="4dp" />
</LinearLayout>
