<resources>
    <!-- From Android 12 the system draws the launch screen, and takes one colour for its ground. -->
    <style name="LaunchTheme" parent="@style/AppTheme">
        <item name="android:windowSplashScreenBackground">@color/brand</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/brand_mark</item>
    </style>
</resources>
