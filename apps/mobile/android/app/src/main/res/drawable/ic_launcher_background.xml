<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="@color/brand" android:endColor="#5A2F7E" />
</shape>
