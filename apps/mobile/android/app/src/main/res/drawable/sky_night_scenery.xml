<!-- From artwork/sky-night.svg -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="72dp"
    android:height="36dp"
    android:viewportWidth="180"
    android:viewportHeight="90">
    <group android:translateX="-210" android:translateY="-322">
        <group android:translateY="14">
            <path
                android:fillColor="#F2EEFF"
                android:pathData="M262 318 a19 19 0 1 0 22 25 16 16 0 0 1 -22 -25 z" />
        </group>
        <group android:scaleX="1.05" android:scaleY="1.05" android:translateX="338" android:translateY="394">
            <path
                android:fillColor="#0C0B1F"
                android:pathData="M-2 0 C0 -14 1 -28 6 -41 l2.4 0.8 C5 -27 4 -14 3.5 0 z" />
            <path
                android:fillColor="#0C0B1F"
                android:pathData="M7 -41 C0 -50 -11 -49 -18 -40 c8 -4 16 -4 25 -1 z M7 -41 c-8 -2 -17 3 -19 13 5 -7 11 -11 19 -13 z M7 -41 c-1 -8 -6 -14 -14 -15 6 4 10 9 14 15 z M7 -41 c3 -9 10 -13 18 -11 -7 1 -13 5 -18 11 z M7 -41 c9 -5 19 -2 24 7 -8 -5 -15 -7 -24 -7 z M7 -41 c8 1 14 7 14 17 -3 -7 -8 -13 -14 -17 z" />
        </group>
        <group android:scaleX="0.7" android:scaleY="0.7" android:translateX="362" android:translateY="396">
            <path
                android:fillColor="#0C0B1F"
                android:pathData="M-2 0 C0 -14 1 -28 6 -41 l2.4 0.8 C5 -27 4 -14 3.5 0 z" />
            <path
                android:fillColor="#0C0B1F"
                android:pathData="M7 -41 C0 -50 -11 -49 -18 -40 c8 -4 16 -4 25 -1 z M7 -41 c-8 -2 -17 3 -19 13 5 -7 11 -11 19 -13 z M7 -41 c-1 -8 -6 -14 -14 -15 6 4 10 9 14 15 z M7 -41 c3 -9 10 -13 18 -11 -7 1 -13 5 -18 11 z M7 -41 c9 -5 19 -2 24 7 -8 -5 -15 -7 -24 -7 z M7 -41 c8 1 14 7 14 17 -3 -7 -8 -13 -14 -17 z" />
        </group>
    </group>
</vector>
