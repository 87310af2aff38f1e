<resources>
    <string name="app_name">Mikor</string>
</resources>
