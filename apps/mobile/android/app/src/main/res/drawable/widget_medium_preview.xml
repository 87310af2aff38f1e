<!-- The preview before Android 12, which cannot show a layout. Bars stand for text, so it suits both languages. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="280dp"
    android:height="140dp"
    android:viewportWidth="280"
    android:viewportHeight="140">
    <path
        android:fillColor="@color/background"
        android:pathData="M16,0 h248 a16,16 0 0 1 16,16 v108 a16,16 0 0 1 -16,16 h-248 a16,16 0 0 1 -16,-16 v-108 a16,16 0 0 1 16,-16 z" />
    <path
        android:fillColor="@color/stage_1_solid"
        android:pathData="M17,18 h3 a3,3 0 0 1 3,3 v3 a3,3 0 0 1 -3,3 h-3 a3,3 0 0 1 -3,-3 v-3 a3,3 0 0 1 3,-3 z M33.5,19 h37 a3.5,3.5 0 0 1 3.5,3.5 a3.5,3.5 0 0 1 -3.5,3.5 h-37 a3.5,3.5 0 0 1 -3.5,-3.5 a3.5,3.5 0 0 1 3.5,-3.5 z" />
    <path
        android:fillColor="@color/text"
        android:pathData="M19,94 h82 a5,5 0 0 1 5,5 v3 a5,5 0 0 1 -5,5 h-82 a5,5 0 0 1 -5,-5 v-3 a5,5 0 0 1 5,-5 z" />
    <path
        android:fillColor="@color/divider"
        android:pathData="M18,117 h52 a4,4 0 0 1 4,4 a4,4 0 0 1 -4,4 h-52 a4,4 0 0 1 -4,-4 a4,4 0 0 1 4,-4 z" />
    <path
        android:fillColor="@color/surface"
        android:pathData="M156,14 h98 a12,12 0 0 1 12,12 v88 a12,12 0 0 1 -12,12 h-98 a12,12 0 0 1 -12,-12 v-88 a12,12 0 0 1 12,-12 z" />
    <path
        android:fillColor="@color/text"
        android:pathData="M159,88 h64 a4,4 0 0 1 4,4 v2 a4,4 0 0 1 -4,4 h-64 a4,4 0 0 1 -4,-4 v-2 a4,4 0 0 1 4,-4 z" />
    <path
        android:fillColor="@color/divider"
        android:pathData="M159,26 h24 a4,4 0 0 1 4,4 a4,4 0 0 1 -4,4 h-24 a4,4 0 0 1 -4,-4 a4,4 0 0 1 4,-4 z M159,107 h52 a4,4 0 0 1 4,4 a4,4 0 0 1 -4,4 h-52 a4,4 0 0 1 -4,-4 a4,4 0 0 1 4,-4 z" />
</vector>
