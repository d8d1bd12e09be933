<resources>
    <string name="app_name">TallyCue</string>
</resources>
