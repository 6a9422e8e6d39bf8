<!-- Generated from src/i18n by `npm run generate:native`. -->
<resources>
    <string name="app_name">PR Tracker</string>
    <string name="widget_description">What needs you, unread comments, open items and the latest updates.</string>
    <string name="widget_empty">Open the app to see your pull requests and issues here.</string>
    <string name="watch_empty">Open PR Tracker on your phone to see what is new.</string>
    <string name="complication_name">Unread comments</string>
</resources>
