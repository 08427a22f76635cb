<resources>
    <string name="app_name">Punchwell</string>
</resources>
