<resources>
    <string name="app_name">Farefold</string>
</resources>
