<!-- The values come from src/theme/colors.js. -->
<resources>
    <color name="background">#f9fafb</color>
    <color name="primary">#2563eb</color>
    <color name="logo_background">#2563eb</color>
</resources>
