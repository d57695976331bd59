<resources>
    <string name="app_name">Standboard</string>
</resources>
