<?xml version="1.0" encoding="utf-8"?>
<!-- The mark in assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#ffffff"
        android:pathData="M4.5,4h9a3,3 0 0 1 3,3v6a3,3 0 0 1 -3,3h-9a3,3 0 0 1 -3,-3v-6a3,3 0 0 1 3,-3zM18,8.6l3.3,-2.3a0.76,0.76 0 0 1 1.2,0.6v6.2a0.76,0.76 0 0 1 -1.2,0.6l-3.3,-2.3zM2.5,18h19a1,1 0 0 1 0,2h-19a1,1 0 0 1 0,-2z" />
</vector>
