<resources>
    <string name="widget_small_label">Most</string>
    <string name="widget_small_description">Mi megy most a választott színpadon?</string>
    <string name="widget_medium_label">Most és utána</string>
    <string name="widget_medium_description">Mi megy most, és mi jön utána a választott színpadon?</string>
    <string name="widget_no_schedule">Nyisd meg a Mikort a program betöltéséhez</string>
    <string name="widget_preview_stage">A színpadod</string>
    <string name="widget_preview_title">Ami most megy</string>
    <string name="widget_preview_subtitle">22:30-ig</string>
    <string name="widget_preview_next_label">Következő</string>
    <string name="widget_preview_next_title">A következő fellépő</string>
</resources>
