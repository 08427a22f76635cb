<resources>
    <string name="app_name" translatable="false">Punchwell</string>
</resources>
