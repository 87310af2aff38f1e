<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
    </style>

    <!-- The launch screen masks its logo to the same proportion as an adaptive icon, so both use one drawable. -->
    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/brand</item>
        <item name="bootSplashLogo">@drawable/ic_launcher_foreground</item>
        <item name="darkContentBarsStyle">false</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>

    <style name="StagePickerTheme" parent="Theme.AppCompat.DayNight.Dialog.MinWidth">
        <item name="windowNoTitle">true</item>
        <item name="android:windowBackground">@drawable/widget_background</item>
    </style>
</resources>
