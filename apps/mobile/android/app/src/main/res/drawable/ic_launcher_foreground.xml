<!-- artwork/app-icon.svg, centred in the visible two thirds of an adaptive icon -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <group android:translateX="256" android:translateY="256">
        <path
            android:fillColor="#3CCBBE"
            android:pathData="M240,232 h96 a44,44 0 0 1 44,44 v284 a44,44 0 0 1 -44,44 h-96 a44,44 0 0 1 -44,-44 v-284 a44,44 0 0 1 44,-44 z" />
        <path
            android:fillAlpha="0.45"
            android:fillColor="#3CCBBE"
            android:pathData="M240,636 h96 a44,44 0 0 1 44,44 v68 a44,44 0 0 1 -44,44 h-96 a44,44 0 0 1 -44,-44 v-68 a44,44 0 0 1 44,-44 z" />
        <path
            android:fillAlpha="0.45"
            android:fillColor="#F59A57"
            android:pathData="M464,232 h96 a44,44 0 0 1 44,44 v52 a44,44 0 0 1 -44,44 h-96 a44,44 0 0 1 -44,-44 v-52 a44,44 0 0 1 44,-44 z" />
        <path
            android:fillColor="#F59A57"
            android:pathData="M464,404 h96 a44,44 0 0 1 44,44 v300 a44,44 0 0 1 -44,44 h-96 a44,44 0 0 1 -44,-44 v-300 a44,44 0 0 1 44,-44 z" />
        <path
            android:fillColor="#A99BFA"
            android:pathData="M688,300 h96 a44,44 0 0 1 44,44 v312 a44,44 0 0 1 -44,44 h-96 a44,44 0 0 1 -44,-44 v-312 a44,44 0 0 1 44,-44 z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M153,499 h718 a13,13 0 0 1 13,13 a13,13 0 0 1 -13,13 h-718 a13,13 0 0 1 -13,-13 a13,13 0 0 1 13,-13 z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M112,512 a38,38 0 0 1 76,0 a38,38 0 0 1 -76,0 z" />
    </group>
</vector>
