<!-- Generated from src/shared/theme/colors.ts by `npm run generate:native`. -->
<resources>
    <color name="card">#ffffff</color>
    <color name="text">#101418</color>
    <color name="quiet">#5c6570</color>
    <color name="accent">#0969da</color>
    <color name="success">#047857</color>
    <color name="warning">#a84c08</color>
    <color name="danger">#c21f1f</color>
    <color name="page">#f7f8fa</color>
    <color name="line">#d8dee4</color>
</resources>
