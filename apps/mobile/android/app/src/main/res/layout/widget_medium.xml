<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:baselineAligned="false"
    android:orientation="horizontal">

    <include
        layout="@layout/widget_current_entry"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="1" />

    <LinearLayout
        android:id="@+id/next_card"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_marginStart="14dp"
        android:layout_weight="1"
        android:background="@drawable/widget_card"
        android:orientation="vertical"
        android:padding="11dp">

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:gravity="center_vertical"
            android:orientation="horizontal">

            <TextView
                android:id="@+id/next_label"
                style="@style/WidgetCaption"
                android:layout_width="0dp"
                android:layout_height="wrap_content"
                android:layout_weight="1"
                android:text="@string/widget_preview_next_label" />

            <ImageView
                android:id="@+id/next_favourite"
                android:layout_width="17dp"
                android:layout_height="17dp"
                android:src="@drawable/ic_favourite" />
        </LinearLayout>

        <TextView
            android:id="@+id/next_title"
            style="@style/WidgetBody"
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="1"
            android:text="@string/widget_preview_next_title" />

        <TextView
            android:id="@+id/next_time"
            style="@style/WidgetCaption"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:maxLines="2"
            android:text="@string/widget_preview_next_time" />
    </LinearLayout>
</LinearLayout>
