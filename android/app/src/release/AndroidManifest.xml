<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- The app sends nothing. The speech recogniser is another app, with its own permission. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
