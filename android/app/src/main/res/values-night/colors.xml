<resources>
    <color name="ground">#1a1612</color>
    <color name="brand">#e09971</color>
</resources>
