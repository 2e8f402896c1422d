<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group
        android:translateX="48"
        android:translateY="48">
        <path
            android:fillColor="#1765cf"
            android:pathData="M12,0 h24 a12,12 0 0 1 12,12 v24 a12,12 0 0 1 -12,12 H12 a12,12 0 0 1 -12,-12 V12 a12,12 0 0 1 12,-12 z" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M11,13 h21 l8,8 v11 a3,3 0 0 1 -3,3 H11 a3,3 0 0 1 -3,-3 v-5 a3,3 0 0 0 0,-6 v-5 a3,3 0 0 1 3,-3 z" />
        <path
            android:fillColor="#f6b73c"
            android:pathData="M32,13 l8,8 h-6 a2,2 0 0 1 -2,-2 z" />
        <path
            android:fillColor="#1765cf"
            android:pathData="M17,17 h11 v3.2 h-7.4 v2.8 h6 v3.1 h-6 V31 H17 z" />
    </group>
</vector>
