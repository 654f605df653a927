<?xml version="1.0" encoding="utf-8"?>
<!-- The reel of src/components/Logo.jsx, inside the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="1.125" android:scaleY="1.125" android:translateX="18" android:translateY="18">
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="M19,28 A16,16 0 1 1 25,40.49 V50 a3,3 0 0 1 -6,0 Z M31.4,19 a3.6,3.6 0 1 0 7.2,0 a3.6,3.6 0 1 0 -7.2,0 Z M40.4,28 a3.6,3.6 0 1 0 7.2,0 a3.6,3.6 0 1 0 -7.2,0 Z M31.4,37 a3.6,3.6 0 1 0 7.2,0 a3.6,3.6 0 1 0 -7.2,0 Z M22.4,28 a3.6,3.6 0 1 0 7.2,0 a3.6,3.6 0 1 0 -7.2,0 Z M33.4,28 a1.6,1.6 0 1 0 3.2,0 a1.6,1.6 0 1 0 -3.2,0 Z" />
    </group>
</vector>
