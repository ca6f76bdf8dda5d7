<resources>
    <string name="app_name">Wireless Printing</string>
</resources>
