<!-- Material Symbols Rounded "favorite" (Apache License 2.0) -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="960"
    android:viewportHeight="960">
    <group android:translateY="960">
        <path
            android:fillColor="@color/accent"
            android:pathData="M458 -144 q-11 -4 -19 -12 l-53 -49 Q262 -320 171 -424.5 T80 -643 q0 -90 60.5 -150.5 T290 -854 q51 0 101 24.5 t89 80.5 q44 -56 91 -80.5 t99 -24.5 q89 0 149.5 60.5 T880 -643 q0 114 -91 218.5 T574 -205 l-53 49 q-8 8 -19 12 t-22 4 q-11 0 -22 -4 Z" />
    </group>
</vector>
