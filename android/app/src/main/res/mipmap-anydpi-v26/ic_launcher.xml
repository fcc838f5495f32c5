<?xml version="1.0" encoding="utf-8"?>
<!-- Written by "npm run icons" from src/assets/mark.svg. -->
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@drawable/brand_gradient" />
    <foreground android:drawable="@drawable/brand_mark" />
    <monochrome android:drawable="@drawable/brand_mark" />
</adaptive-icon>
