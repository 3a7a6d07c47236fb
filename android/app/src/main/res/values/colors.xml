<resources>
    <color name="ground">#e9dfd1</color>
    <color name="brand">#7d4b2d</color>
</resources>
