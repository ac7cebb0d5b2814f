appId: app.hearthleaf
name: 'check 12: with the camera denied, Scan shows the manual ISBN field'
onFlowStart:
  - runScript: scripts/api.js
---
- evalScript: ${output.anna = output.api.createFamily()}
- runFlow:
    file: subflows/sign-in.yaml
    env:
      EMAIL: ${output.anna.email}
      PASSWORD: ${output.anna.password}
- launchApp:
    permissions:
      camera: deny
- extendedWaitUntil:
    visible: No books yet
    timeout: 120000
- tapOn: Add( book)?
- tapOn: Scan
# Android still prompts for a permission that was revoked.
- runFlow:
    when:
      visible: Don.t allow
    commands:
      - tapOn: Don.t allow
- assertVisible: Camera access is off
- assertVisible: Type the ISBN
