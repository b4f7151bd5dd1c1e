<resources>
    <string name="app_name">مضمار</string>
</resources>
