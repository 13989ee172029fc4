<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:translateX="-24" android:translateY="-24">
        <path
            android:pathData="M54,29 a25,25 0 1,1 0,50 a25,25 0 1,1 0,-50"
            android:strokeAlpha="0.3"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5" />
        <path
            android:pathData="M54,29 a25,25 0 1,1 -25,25"
            android:strokeLineCap="round"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5" />
        <path
            android:pathData="M48.5,50.5 v-4 a5.5,5.5 0 0,1 11,0 v4"
            android:strokeLineCap="butt"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="2.8" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M47,49.5 h14 a3,3 0 0,1 3,3 v10.5 a3,3 0 0,1 -3,3 h-14 a3,3 0 0,1 -3,-3 v-10.5 a3,3 0 0,1 3,-3 z M54,55.25 a2.5,2.5 0 1,0 0,5 a2.5,2.5 0 1,0 0,-5 z" />
    </group>
</vector>
