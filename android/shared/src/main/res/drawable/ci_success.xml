<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="14dp"
    android:height="14dp"
    android:viewportWidth="16"
    android:viewportHeight="16">

    <path
        android:pathData="M3,8.5 L6.5,12 L13,4.5"
        android:strokeColor="@color/success"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
