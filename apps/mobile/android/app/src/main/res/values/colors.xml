<resources>
    <color name="background">#FFFFFF</color>
    <color name="surface">#F6F5F2</color>
    <color name="divider">#E6E4DF</color>
    <color name="text">#17171A</color>
    <color name="text_secondary">#66656C</color>
    <color name="accent">#C91D66</color>
    <color name="stage_1_solid">#0A756F</color>
    <color name="stage_1_tint">#DDF3F0</color>
    <color name="stage_2_solid">#B0460B</color>
    <color name="stage_2_tint">#FDEBDD</color>
    <color name="stage_3_solid">#5B48C6</color>
    <color name="stage_3_tint">#EBE8FC</color>

    <!-- The same in light and dark -->
    <color name="brand">#2B1F63</color>
    <color name="text_on_sky">#FFFFFF</color>
    <color name="dusk_ground">#55285F</color>
    <color name="night_ground">#1C193C</color>
</resources>
