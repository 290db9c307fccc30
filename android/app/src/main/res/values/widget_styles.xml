<?xml version="1.0" encoding="utf-8"?>
<resources>
  <style name="WidgetCard">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">match_parent</item>
    <item name="android:background">@drawable/widget_card</item>
    <item name="android:baselineAligned">false</item>
    <item name="android:padding">8dp</item>
  </style>

  <style name="WidgetText">
    <item name="android:layout_width">wrap_content</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:ellipsize">end</item>
    <item name="android:maxLines">1</item>
    <item name="android:textSize">12sp</item>
  </style>

  <style name="WidgetText.Heading">
    <item name="android:letterSpacing">-0.02</item>
    <item name="android:textColor">@color/widget_text</item>
    <item name="android:textSize">17sp</item>
    <item name="android:textStyle">bold</item>
  </style>

  <style name="WidgetText.Fact">
    <item name="android:fontFamily">monospace</item>
    <item name="android:textColor">@color/widget_secondary_text</item>
  </style>

  <style name="WidgetText.Fact.Legend">
    <item name="android:layout_width">0dp</item>
    <item name="android:layout_weight">1</item>
    <item name="android:drawablePadding">8dp</item>
    <item name="android:drawableStart">@drawable/widget_dot</item>
  </style>

  <style name="WidgetText.Countdown">
    <item name="android:textColor">@color/widget_accent_text</item>
    <item name="android:textStyle">bold</item>
  </style>

  <style name="WidgetLegendRow">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:layout_marginTop">4dp</item>
  </style>

  <style name="WidgetRingLayer">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">match_parent</item>
    <item name="android:importantForAccessibility">no</item>
  </style>

  <style name="WidgetPicture">
    <item name="android:background">@drawable/widget_tile</item>
    <item name="android:clipToOutline">true</item>
    <item name="android:importantForAccessibility">no</item>
    <item name="android:scaleType">centerCrop</item>
  </style>
</resources>
