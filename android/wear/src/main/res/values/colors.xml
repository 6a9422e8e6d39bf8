<!-- Generated from src/shared/theme/colors.ts by `npm run generate:native`. -->
<resources>
    <color name="card">#161b22</color>
    <color name="text">#f0f6fc</color>
    <color name="quiet">#949da7</color>
    <color name="accent">#58a6ff</color>
    <color name="success">#57d364</color>
    <color name="warning">#f2cc60</color>
    <color name="danger">#ff7b72</color>
    <color name="page">#0d1117</color>
    <color name="line">#30363d</color>
</resources>
