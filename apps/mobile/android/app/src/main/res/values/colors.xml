<resources>
    <color name="background">#f4f5f8</color>
    <color name="accent">#2451d6</color>
</resources>
