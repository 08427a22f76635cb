<resources>
    <color name="brand">#006EC2</color>
    <color name="accent">#006EC2</color>
    <color name="page">#F1F2F3</color>
</resources>
