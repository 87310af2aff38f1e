<resources>
    <color name="background">#161618</color>
    <color name="surface">#222225</color>
    <color name="divider">#343438</color>
    <color name="text">#F5F4F1</color>
    <color name="text_secondary">#A3A2A9</color>
    <color name="accent">#FF6FA8</color>
    <color name="stage_1_solid">#3CCBBE</color>
    <color name="stage_1_tint">#16332F</color>
    <color name="stage_2_solid">#F59A57</color>
    <color name="stage_2_tint">#3A2618</color>
    <color name="stage_3_solid">#A99BFA</color>
    <color name="stage_3_tint">#292448</color>
</resources>
