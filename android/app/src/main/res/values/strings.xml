<resources>
    <string name="app_name">VideoDesk</string>
</resources>
