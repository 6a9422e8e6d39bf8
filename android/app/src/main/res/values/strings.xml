<resources>
    <string name="app_name">PRTracker</string>
</resources>
