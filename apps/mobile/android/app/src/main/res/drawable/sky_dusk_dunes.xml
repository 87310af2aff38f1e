<!-- From artwork/sky-dusk.svg; stretched to the widget's width -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="170dp"
    android:height="16dp"
    android:viewportWidth="390"
    android:viewportHeight="38">
    <group android:translateY="-374">
        <path
            android:fillColor="#C8566A"
            android:pathData="M0 392 c50 -16 96 -14 150 -4 s96 -4 140 -12 74 -2 100 6 v38 H0 z" />
        <path
            android:fillColor="#8F3A6B"
            android:pathData="M0 398 c60 8 110 8 170 0 s140 -16 220 -2 v24 H0 z" />
        <path
            android:fillColor="@color/dusk_ground"
            android:pathData="M0 406 c70 -8 130 0 200 4 s130 -10 190 -8 v18 H0 z" />
    </group>
</vector>
