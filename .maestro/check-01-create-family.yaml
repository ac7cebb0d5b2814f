appId: app.hearthleaf
name: 'check 1: creating a family opens the empty Bookshelf with an invite code'
onFlowStart:
  - runScript: scripts/api.js
---
- evalScript: ${output.anna = output.api.createAccount('Anna Reed')}
- runFlow:
    file: subflows/sign-in.yaml
    env:
      EMAIL: ${output.anna.email}
      PASSWORD: ${output.anna.password}
- runFlow:
    file: subflows/fill-field.yaml
    env:
      LABEL: Family name
      VALUE: Reed
- tapOn: Create family
- assertVisible: No books yet
- scrollUntilVisible:
    element: Invite code( [A-Z2-9]){6}
