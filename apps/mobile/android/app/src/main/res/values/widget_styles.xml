<resources>
    <style name="WidgetRoot">
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:clipToOutline">true</item>
        <item name="android:padding">@dimen/widget_padding</item>
    </style>

    <style name="WidgetCaption">
        <item name="android:ellipsize">end</item>
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/text_secondary</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="WidgetStageName" parent="WidgetCaption">
        <item name="android:drawablePadding">7dp</item>
        <item name="android:drawableStart">@drawable/stage_marker</item>
        <item name="android:textStyle">bold</item>
    </style>

    <!-- Shrinks a long title to the height that remains, from Android 8. -->
    <style name="WidgetTitle">
        <item name="android:autoSizeMaxTextSize">20sp</item>
        <item name="android:autoSizeMinTextSize">13sp</item>
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:ellipsize">end</item>
        <item name="android:gravity">bottom</item>
        <item name="android:maxLines">3</item>
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">17sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetBody" parent="WidgetTitle">
        <item name="android:autoSizeMaxTextSize">15sp</item>
        <item name="android:autoSizeMinTextSize">11sp</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:maxLines">4</item>
        <item name="android:textSize">14sp</item>
        <item name="android:textStyle">normal</item>
    </style>
</resources>
