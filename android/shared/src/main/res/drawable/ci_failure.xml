<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="14dp"
    android:height="14dp"
    android:viewportWidth="16"
    android:viewportHeight="16">

    <path
        android:pathData="M4,4 L12,12 M12,4 L4,12"
        android:strokeColor="@color/danger"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
