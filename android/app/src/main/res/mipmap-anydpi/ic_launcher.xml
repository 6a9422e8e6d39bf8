<!-- Generated from tools/native/sources/icon.ts by `npm run generate:native`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp" android:height="48dp" android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="-18" android:translateY="-18">
        <path android:pathData="M18,54 a36,36 0,1 0,72,0 a36,36 0,1 0,-72,0 Z" android:fillColor="#0969da" />
        <path android:pathData="M34.25,39 a5.25,5.25 0,1 0,10.5,0 a5.25,5.25 0,1 0,-10.5,0 Z M34.25,69 a5.25,5.25 0,1 0,10.5,0 a5.25,5.25 0,1 0,-10.5,0 Z M39.5,44.5 V63.5 M67.5,56.5 V47 a8,8 0,0 0,-8,-8 H53 M57.5,33.5 L52,39 L57.5,44.5" android:strokeColor="#ffffff" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M59.75,69 a7.75,7.75 0,1 0,15.5,0 a7.75,7.75 0,1 0,-15.5,0 Z" android:fillColor="#f2cc60" />
    </group>
</vector>
