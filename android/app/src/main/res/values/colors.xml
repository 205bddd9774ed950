<resources>
    <color name="ink">#0f172a</color>
</resources>
