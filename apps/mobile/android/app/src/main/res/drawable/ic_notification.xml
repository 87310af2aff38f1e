<!-- The status bar icon of reminders, which JavaScript refers to by name. Widgets use it as the logo. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M4,3 h2.5 a1.5,1.5 0 0 1 1.5,1.5 v8.5 a1.5,1.5 0 0 1 -1.5,1.5 h-2.5 a1.5,1.5 0 0 1 -1.5,-1.5 v-8.5 a1.5,1.5 0 0 1 1.5,-1.5 z" />
    <path
        android:fillAlpha="0.5"
        android:fillColor="#FFFFFF"
        android:pathData="M4,16 h2.5 a1.5,1.5 0 0 1 1.5,1.5 v2 a1.5,1.5 0 0 1 -1.5,1.5 h-2.5 a1.5,1.5 0 0 1 -1.5,-1.5 v-2 a1.5,1.5 0 0 1 1.5,-1.5 z" />
    <path
        android:fillAlpha="0.5"
        android:fillColor="#FFFFFF"
        android:pathData="M10.75,3 h2.5 a1.5,1.5 0 0 1 1.5,1.5 v2 a1.5,1.5 0 0 1 -1.5,1.5 h-2.5 a1.5,1.5 0 0 1 -1.5,-1.5 v-2 a1.5,1.5 0 0 1 1.5,-1.5 z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M10.75,9.5 h2.5 a1.5,1.5 0 0 1 1.5,1.5 v8.5 a1.5,1.5 0 0 1 -1.5,1.5 h-2.5 a1.5,1.5 0 0 1 -1.5,-1.5 v-8.5 a1.5,1.5 0 0 1 1.5,-1.5 z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M17.5,5.5 h2.5 a1.5,1.5 0 0 1 1.5,1.5 v9.5 a1.5,1.5 0 0 1 -1.5,1.5 h-2.5 a1.5,1.5 0 0 1 -1.5,-1.5 v-9.5 a1.5,1.5 0 0 1 1.5,-1.5 z" />
</vector>
