<resources>
    <color name="background">#111827</color>
    <color name="primary">#409eff</color>
</resources>
