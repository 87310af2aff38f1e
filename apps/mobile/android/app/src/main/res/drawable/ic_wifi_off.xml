<!-- Material Symbols Rounded "wifi_off" (Apache License 2.0) -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="960"
    android:viewportHeight="960">
    <group android:translateY="960">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M784 -91 411 -463 q-42 10 -78 29.5 T267 -389 q-15 12 -33.5 13.5 T201 -388 q-14 -14 -13 -32.5 t15 -31.5 q29 -26 62 -46 t75 -37 L229 -646 q-35 18 -68.5 40.5 T98 -558 q-15 13 -34 13.5 T31 -558 q-14 -14 -12.5 -32.5 T34 -622 q30 -27 62 -50 t65 -41 l-71 -71 q-9 -9 -9 -21.5 t9 -21.5 q9 -9 21.5 -9 t21.5 9 l694 694 q9 9 9 21 t-9 21 q-9 9 -21.5 9 T784 -91 Z m-367 -63 q-27 -27 -27 -63 t27 -63 q27 -27 63 -27 t63 27 q27 27 27 63 t-27 63 q-27 27 -63 27 t-63 -27 Z m343 -235 q-14 14 -33 14 t-34 -13 q-32 -27 -71.5 -57 T549 -500 l-12 -9 q-15 -11 -7 -29 t28 -14 q57 11 104.5 35.5 T754 -454 q15 13 17.5 32 T760 -389 Z m169 -169 q-14 14 -33.5 13.5 T861 -558 q-83 -70 -178 -111 t-203 -41 q-37 0 -71 4.5 T352 -693 q-18 6 -34.5 -2.5 T295 -722 q-6 -18 2.5 -35.5 T324 -780 q36 -11 75.5 -15.5 T480 -800 q128 0 241.5 48.5 T926 -622 q14 13 15.5 31.5 T929 -558 Z" />
    </group>
</vector>
