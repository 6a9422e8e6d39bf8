<!-- Generated from tools/native/sources/icon.ts by `npm run generate:native`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:pathData="M0,0 H108 V108 H0 Z" android:fillColor="#0969da" />
    </group>
</vector>
