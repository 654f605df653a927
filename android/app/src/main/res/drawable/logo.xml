<?xml version="1.0" encoding="utf-8"?>
<!-- Matches src/screens/signIn/LaunchScreen.jsx, which replaces the launch screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="@color/logo_background"
        android:pathData="M15,0 H49 A15,15 0 0 1 64,15 V49 A15,15 0 0 1 49,64 H15 A15,15 0 0 1 0,49 V15 A15,15 0 0 1 15,0 Z" />
    <path
        android:fillColor="#ffffff"
        android:fillType="evenOdd"
        android:pathData="M19,28 A16,16 0 1 1 25,40.49 V50 a3,3 0 0 1 -6,0 Z M31.4,19 a3.6,3.6 0 1 0 7.2,0 a3.6,3.6 0 1 0 -7.2,0 Z M40.4,28 a3.6,3.6 0 1 0 7.2,0 a3.6,3.6 0 1 0 -7.2,0 Z M31.4,37 a3.6,3.6 0 1 0 7.2,0 a3.6,3.6 0 1 0 -7.2,0 Z M22.4,28 a3.6,3.6 0 1 0 7.2,0 a3.6,3.6 0 1 0 -7.2,0 Z M33.4,28 a1.6,1.6 0 1 0 3.2,0 a1.6,1.6 0 1 0 -3.2,0 Z" />
</vector>
