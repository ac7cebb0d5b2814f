# Opens LINK on a new installation.
appId: app.hearthleaf
---
- runFlow: launch-fresh.yaml
- openLink: ${LINK}
# iOS may ask before it opens the app.
- runFlow:
    when:
      platform: iOS
      visible: Open
    commands:
      - tapOn: Open
