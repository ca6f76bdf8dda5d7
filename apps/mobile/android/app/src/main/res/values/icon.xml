<resources>
    <color name="icon">#2451d6</color>
</resources>
