<?xml version="1.0" encoding="utf-8"?>
<!-- Written by "npm run icons" from src/assets/mark.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group
        android:pivotX="512"
        android:pivotY="512"
        android:scaleX="0.5333"
        android:scaleY="0.5333">
        <path
            android:pathData="M156 255.3 H181.8 A72 72 0 0 1 252.9 316 L294.9 581.3 A72 72 0 0 0 437.1 581.3 L465.9 398.7 A72 72 0 0 1 608.1 398.7 L636.9 581.3 A72 72 0 0 0 779.1 581.3 L817.6 338"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="82" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M310 778 a56 56 0 0 0 112 0 a56 56 0 0 0 -112 0 Z M652 778 a56 56 0 0 0 112 0 a56 56 0 0 0 -112 0 Z" />
    </group>
</vector>
