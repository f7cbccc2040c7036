<resources>
    <string name="app_name">Tablemoot</string>
</resources>
