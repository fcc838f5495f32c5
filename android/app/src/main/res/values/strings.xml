<resources>
    <string name="app_name">Aislewalk</string>
</resources>
