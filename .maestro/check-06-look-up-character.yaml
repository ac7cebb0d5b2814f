appId: app.hearthleaf
name: 'check 6: a character lists its readings with tone labels, and is saved with the date'
onFlowStart:
  - runScript: scripts/api.js
  - runScript: scripts/today.js
---
- runFlow: subflows/join-library.yaml
- runFlow: subflows/look-up-character.yaml
- assertVisible: .*xíng.*
- assertVisible: .*háng.*
- assertVisible: .*2nd tone.*
- runFlow: subflows/save-word.yaml
- assertVisible: .*行.*
- assertVisible: .*${output.today}.*
