<?xml version="1.0" encoding="utf-8"?>
<!-- Written by "npm run icons" from src/assets/mark.svg. -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:startColor="#FF4700"
        android:endColor="#FF8A65" />
</shape>
