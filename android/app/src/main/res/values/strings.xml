<resources>
    <string name="app_name">Refolo</string>
</resources>
