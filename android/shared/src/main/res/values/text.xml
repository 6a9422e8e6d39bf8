<resources>
    <style name="Title" parent="">
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">14sp</item>
        <item name="android:textStyle">bold</item>
    </style>
    <style name="Quiet" parent="">
        <item name="android:textColor">@color/quiet</item>
        <item name="android:textSize">12sp</item>
    </style>
    <style name="Count" parent="">
        <item name="android:textColor">@color/accent</item>
        <item name="android:textSize">12sp</item>
        <item name="android:textStyle">bold</item>
    </style>
</resources>
