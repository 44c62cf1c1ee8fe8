<resources>
    <color name="brand_black">#141210</color>
    <color name="brand_gold">#B8943C</color>
</resources>
