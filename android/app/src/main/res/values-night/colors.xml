<resources>
    <color name="accent">#0084E8</color>
    <color name="page">#040B11</color>
</resources>
