<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="14dp"
    android:height="14dp"
    android:viewportWidth="16"
    android:viewportHeight="16">

    <path
        android:pathData="M8,3 a5,5 0,1 0,0.01 0 M8,5.5 V8 H10"
        android:strokeColor="@color/warning"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
