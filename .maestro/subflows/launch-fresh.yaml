# Starts the app as a new installation.
appId: app.hearthleaf
---
- launchApp:
    clearState: true
    clearKeychain: true
# A debug build first loads its bundle from Metro.
- extendedWaitUntil:
    visible: Create account
    timeout: 120000
