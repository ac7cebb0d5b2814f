# Scrolls down to the element that matches TEXT, and taps it.
appId: app.hearthleaf
---
- scrollUntilVisible:
    element: ${TEXT}
    centerElement: true
- tapOn: ${TEXT}
