<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/text" />
    <corners android:radius="3dp" />
    <size android:width="9dp" android:height="9dp" />
</shape>
