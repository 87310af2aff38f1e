<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape>
            <gradient
                android:angle="270"
                android:centerColor="#66397F"
                android:centerY="0.6"
                android:endColor="#F58B5B"
                android:startColor="#2E2270" />
            <corners android:radius="@dimen/widget_radius" />
        </shape>
    </item>
    <item android:drawable="@drawable/sky_stars" android:gravity="top|right" android:right="10dp" android:top="6dp" />
    <item android:bottom="14dp" android:drawable="@drawable/sky_dusk_scenery" android:gravity="bottom|right" />
    <item android:bottom="14dp" android:drawable="@drawable/sky_dusk_dunes" android:gravity="bottom|fill_horizontal" />
    <!-- The ground has its own corners, because a widget cannot clip to its outline before Android 12. -->
    <item android:height="16dp" android:gravity="bottom|fill_horizontal">
        <shape>
            <solid android:color="@color/dusk_ground" />
            <corners android:bottomLeftRadius="16dp" android:bottomRightRadius="16dp" />
        </shape>
    </item>
</layer-list>
