<resources>
    <string name="app_name">Crosslace</string>
</resources>
