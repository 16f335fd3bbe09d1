<resources>
    <color name="accent">#2F6F3F</color>
    <color name="bootsplash_background">#FCFBF9</color>
    <color name="ic_launcher_background">#2F6F3F</color>
</resources>
