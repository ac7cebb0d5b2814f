appId: app.hearthleaf
name: 'check 5: three minutes in the reader become a log and raise the weekly minutes'
onFlowStart:
  - runScript: scripts/api.js
---
- runFlow: subflows/join-library.yaml
- runFlow:
    file: subflows/open-reader.yaml
    env:
      TITLE: Short Novel
- evalScript: ${output.closeAtMs = Date.now() + 3 * 60 * 1000}
- repeat:
    while:
      true: ${Date.now() < output.closeAtMs}
    commands:
      - waitForAnimationToEnd
- tapOn: Close book
- scrollUntilVisible:
    element: .*3 min · You · in the reader.*
- tapOn: Back
- tapOn: Growth
- assertVisible: 'This week: 3 min'
