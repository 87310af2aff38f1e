<!-- The default text is what the launcher's widget list shows as the preview. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:orientation="vertical">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center_vertical"
        android:orientation="horizontal">

        <TextView
            android:id="@+id/stage_name_1"
            style="@style/WidgetStageName"
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_weight="1"
            android:drawableTint="@color/stage_1_solid"
            android:text="@string/widget_preview_stage"
            android:textColor="@color/stage_1_solid" />

        <TextView
            android:id="@+id/stage_name_2"
            style="@style/WidgetStageName"
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_weight="1"
            android:drawableTint="@color/stage_2_solid"
            android:textColor="@color/stage_2_solid"
            android:visibility="gone" />

        <TextView
            android:id="@+id/stage_name_3"
            style="@style/WidgetStageName"
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_weight="1"
            android:drawableTint="@color/stage_3_solid"
            android:textColor="@color/stage_3_solid"
            android:visibility="gone" />

        <ImageView
            android:id="@+id/act_favourite"
            android:layout_width="17dp"
            android:layout_height="17dp"
            android:src="@drawable/ic_favourite" />
    </LinearLayout>

    <TextView
        android:id="@+id/act_title"
        style="@style/WidgetTitle"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:text="@string/widget_preview_title" />

    <TextView
        android:id="@+id/idle_title"
        style="@style/WidgetTitle"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:textColor="@color/text_secondary"
        android:visibility="gone" />

    <TextView
        android:id="@+id/subtitle"
        style="@style/WidgetCaption"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:maxLines="2"
        android:text="@string/widget_preview_subtitle" />
</LinearLayout>
