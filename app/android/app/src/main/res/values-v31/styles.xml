<resources>
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/teal</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/logo</item>
    </style>
</resources>
