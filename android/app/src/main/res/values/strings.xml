<resources>
    <string name="app_name">Tillthen</string>
</resources>
