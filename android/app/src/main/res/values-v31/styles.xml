<resources>
    <!-- From Android 12 the system draws the launch screen, around the app's icon. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/ground</item>
    </style>
</resources>
