<resources>
    <string name="app_name">Hearthleaf</string>
</resources>
