<resources>
    <string name="app_name">Postreel</string>
</resources>
