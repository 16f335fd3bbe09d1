<resources>
    <string name="app_name">Tallsprig</string>
</resources>
