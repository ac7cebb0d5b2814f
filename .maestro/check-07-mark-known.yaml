appId: app.hearthleaf
name: 'check 7: marking a word known sets its state, review count and last review'
onFlowStart:
  - runScript: scripts/api.js
  - runScript: scripts/today.js
---
- runFlow: subflows/join-library.yaml
- runFlow: subflows/look-up-character.yaml
- runFlow: subflows/save-word.yaml
- tapOn: .*行.*
- tapOn: Mark known
- scrollUntilVisible:
    element: 'State: Known'
- scrollUntilVisible:
    element: 'Last reviewed: ${output.today}'
- scrollUntilVisible:
    element: 'Reviews: 1'
