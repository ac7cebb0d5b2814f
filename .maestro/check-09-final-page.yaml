appId: app.hearthleaf
name: 'check 9: the final page is wholly in view'
onFlowStart:
  - runScript: scripts/api.js
---
- runFlow: subflows/join-library.yaml
- runFlow:
    file: subflows/open-reader.yaml
    env:
      TITLE: Short Novel
- repeat:
    times: 40
    while:
      notVisible: .*100% · The end.*
    commands:
      # Clear of the edges, where a swipe is the system's Back gesture.
      - swipe:
          start: 80%, 45%
          end: 20%, 45%
      - runFlow:
          when:
            visible: Show controls
          commands:
            - tapOn: Show controls
- assertVisible: .*100% · The end.*
- assertVisible: Finis\.
# Maestro cannot measure a column, so a person checks the page in this screenshot.
- takeScreenshot: final-page
