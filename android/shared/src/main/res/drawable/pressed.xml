<selector xmlns:android="http://schemas.android.com/apk/res/android">

    <item
        android:drawable="@color/line"
        android:state_pressed="true" />

    <item
        android:drawable="@android:color/transparent" />
</selector>
