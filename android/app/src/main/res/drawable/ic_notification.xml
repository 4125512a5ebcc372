<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="32" android:viewportHeight="32">
  <path android:pathData="M7,26 h11.5 a5,5 0 0 0 0,-10 h-5 a5,5 0 0 1 0,-10 H18" android:strokeColor="#FFFFFF" android:strokeWidth="4" android:strokeLineCap="round"/>
  <path android:pathData="M22.5,6 a3,3 0 1 0 6,0 a3,3 0 1 0 -6,0 Z" android:fillColor="#FFFFFF"/>
</vector>
