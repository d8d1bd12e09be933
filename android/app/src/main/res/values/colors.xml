<resources>
    <color name="brand">#0F2257</color>
</resources>
