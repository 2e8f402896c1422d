<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:translateX="12"
        android:translateY="12">
        <path
            android:fillColor="#000000"
            android:fillType="evenOdd"
            android:pathData="M11,13 h19.5 v6 a3.5,3.5 0 0 0 3.5,3.5 h6 V32 a3,3 0 0 1 -3,3 H11 a3,3 0 0 1 -3,-3 v-5 a3,3 0 0 0 0,-6 v-5 a3,3 0 0 1 3,-3 z M17,17 h11 v3.2 h-7.4 v2.8 h6 v3.1 h-6 V31 H17 z" />
        <path
            android:fillColor="#000000"
            android:pathData="M32,13 l8,8 h-6 a2,2 0 0 1 -2,-2 z" />
    </group>
</vector>
