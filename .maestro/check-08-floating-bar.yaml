appId: app.hearthleaf
name: 'check 8: the bar takes opacity 0% and font size 20, and keeps them after a restart'
onFlowStart:
  - runScript: scripts/api.js
---
- runFlow: subflows/join-library.yaml
- runFlow: subflows/open-bar-settings.yaml
- tapOn:
    text: Decrease Overlay opacity
    repeat: 10
    delay: 300
- tapOn:
    text: Increase Bar font size
    repeat: 8
    delay: 300
- assertVisible: 0%
- assertVisible: 20 pt
# Maestro cannot read an opacity or a font size, so a person checks the bar in this screenshot.
- takeScreenshot: floating-bar
- launchApp
- extendedWaitUntil:
    visible: Growth
    timeout: 120000
- runFlow: subflows/open-bar-settings.yaml
- assertVisible: 0%
- assertVisible: 20 pt
