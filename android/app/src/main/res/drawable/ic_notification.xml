<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-11" android:translateY="-8.5">
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="M19,28 A16,16 0 1 1 25,40.49 V50 a3,3 0 0 1 -6,0 Z M31.4,19 a3.6,3.6 0 1 0 7.2,0 a3.6,3.6 0 1 0 -7.2,0 Z M40.4,28 a3.6,3.6 0 1 0 7.2,0 a3.6,3.6 0 1 0 -7.2,0 Z M31.4,37 a3.6,3.6 0 1 0 7.2,0 a3.6,3.6 0 1 0 -7.2,0 Z M22.4,28 a3.6,3.6 0 1 0 7.2,0 a3.6,3.6 0 1 0 -7.2,0 Z M33.4,28 a1.6,1.6 0 1 0 3.2,0 a1.6,1.6 0 1 0 -3.2,0 Z" />
    </group>
</vector>
