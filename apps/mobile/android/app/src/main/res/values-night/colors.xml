<resources>
    <color name="background">#111319</color>
    <color name="accent">#8fabff</color>
</resources>
