<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="0dp"
  android:layout_height="match_parent"
  android:layout_weight="1">

  <ImageView
    android:id="@+id/ring_track"
    style="@style/WidgetRingLayer"
    android:tint="@color/widget_sunken" />

  <ImageView
    android:id="@+id/ring_used"
    style="@style/WidgetRingLayer"
    android:tint="@color/widget_text" />

  <ImageView
    android:id="@+id/ring_booked"
    style="@style/WidgetRingLayer"
    android:tint="@color/widget_booked" />

  <ImageView
    android:id="@+id/ring_left"
    style="@style/WidgetRingLayer"
    android:tint="@color/widget_accent" />

  <ImageView
    android:id="@+id/ring_figure"
    style="@style/WidgetRingLayer"
    android:tint="@color/widget_text" />

  <ImageView
    android:id="@+id/ring_figure_overdrawn"
    style="@style/WidgetRingLayer"
    android:tint="@color/widget_error" />

  <ImageView
    android:id="@+id/ring_caption"
    style="@style/WidgetRingLayer"
    android:tint="@color/widget_secondary_text" />
</FrameLayout>
