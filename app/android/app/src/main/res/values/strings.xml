<resources>
    <string name="app_name">Midmar</string>
</resources>
