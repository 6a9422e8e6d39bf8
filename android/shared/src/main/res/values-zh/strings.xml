<!-- Generated from src/i18n by `npm run generate:native`. -->
<resources>
    <string name="app_name">PR Tracker</string>
    <string name="widget_description">等你处理的条目、未读评论、开放的条目和最新动态。</string>
    <string name="widget_empty">打开应用，即可在这里查看拉取请求和议题。</string>
    <string name="watch_empty">在手机上打开 PR Tracker，即可查看新动态。</string>
    <string name="complication_name">未读评论</string>
</resources>
