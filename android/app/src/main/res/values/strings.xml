<resources>
    <string name="app_name">Daylit</string>
</resources>
