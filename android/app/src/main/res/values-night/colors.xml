<resources>
    <color name="accent">#4CAF66</color>
    <color name="bootsplash_background">#0F172A</color>
</resources>
