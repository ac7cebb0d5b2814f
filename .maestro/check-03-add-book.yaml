appId: app.hearthleaf
name: 'check 3: a book added by title only reaches the other member with status want'
onFlowStart:
  - runScript: scripts/api.js
---
- evalScript: ${output.anna = output.api.createFamily()}
- evalScript: ${output.tom = output.api.createMember(output.api.fetchInviteCode(output.anna))}
- runFlow:
    file: subflows/sign-in.yaml
    env:
      EMAIL: ${output.anna.email}
      PASSWORD: ${output.anna.password}
- tapOn: Add( book)?
- tapOn: By hand
- runFlow:
    file: subflows/fill-field.yaml
    env:
      LABEL: Title
      VALUE: Matilda
- tapOn: Add to shelf
- runFlow:
    file: subflows/wait-for-row.yaml
    env:
      TABLE: books
- runFlow:
    file: subflows/sign-in.yaml
    env:
      EMAIL: ${output.tom.email}
      PASSWORD: ${output.tom.password}
- assertVisible: Matilda, Want
