<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/sky_dusk"
    android:orientation="vertical">

    <TextView
        android:id="@+id/sky_stage_name"
        style="@style/WidgetCaption"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:textColor="@color/text_on_sky"
        android:textStyle="bold" />

    <TextView
        android:id="@+id/sky_title"
        style="@style/WidgetCaption"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_marginTop="6dp"
        android:maxLines="2"
        android:textColor="@color/text_on_sky"
        android:textSize="18sp"
        android:textStyle="bold" />

    <TextView
        android:id="@+id/sky_subtitle"
        style="@style/WidgetCaption"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:maxLines="2"
        android:textColor="@color/text_on_sky" />
</LinearLayout>
