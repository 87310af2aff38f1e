<resources>
    <string name="app_name" translatable="false">Mikor</string>

    <!-- Only text that is shown without a snapshot. The snapshot carries the rest, in the app's language. -->
    <string name="widget_small_label">Now</string>
    <string name="widget_small_description">What’s on now at one stage</string>
    <string name="widget_medium_label">Now and next</string>
    <string name="widget_medium_description">What’s on now and next at one stage</string>
    <string name="widget_no_schedule">Open Mikor once to load the timetable</string>
    <string name="widget_preview_stage">Your stage</string>
    <string name="widget_preview_title">Now playing</string>
    <string name="widget_preview_subtitle">until 22:30</string>
    <string name="widget_preview_next_label">Next</string>
    <string name="widget_preview_next_title">The next act</string>
    <string name="widget_preview_next_time" translatable="false">22:30–00:00</string>
</resources>
