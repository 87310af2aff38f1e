<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="100dp"
    android:height="60dp"
    android:viewportWidth="100"
    android:viewportHeight="60">
    <path
        android:fillAlpha="0.85"
        android:fillColor="#FFFFFF"
        android:pathData="M7.5,3 a0.5,0.5 0 0 1 1,0 a0.5,0.5 0 0 1 -1,0 z M51.4,9 a0.6,0.6 0 0 1 1.2,0 a0.6,0.6 0 0 1 -1.2,0 z M92.5,22 a0.5,0.5 0 0 1 1,0 a0.5,0.5 0 0 1 -1,0 z M73.5,52 a0.5,0.5 0 0 1 1,0 a0.5,0.5 0 0 1 -1,0 z" />
    <path
        android:fillAlpha="0.45"
        android:fillColor="#FFFFFF"
        android:pathData="M28.6,14 a0.4,0.4 0 0 1 0.8,0 a0.4,0.4 0 0 1 -0.8,0 z M67.6,2 a0.4,0.4 0 0 1 0.8,0 a0.4,0.4 0 0 1 -0.8,0 z M78.6,15 a0.4,0.4 0 0 1 0.8,0 a0.4,0.4 0 0 1 -0.8,0 z M61.6,28 a0.4,0.4 0 0 1 0.8,0 a0.4,0.4 0 0 1 -0.8,0 z M96.6,44 a0.4,0.4 0 0 1 0.8,0 a0.4,0.4 0 0 1 -0.8,0 z" />
</vector>
