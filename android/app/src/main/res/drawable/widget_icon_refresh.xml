<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">

  <path
    android:pathData="M19.5,14.7 a8,8 0 1 1 -1.4,-7.8 l1.9,2.1 M20,4 v5 h-5"
    android:strokeColor="@color/widget_accent_text"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
