appId: app.hearthleaf
name: 'check 4: finishing a book leaves the status of the other member unchanged'
onFlowStart:
  - runScript: scripts/api.js
---
- evalScript: ${output.anna = output.api.createFamily()}
- evalScript: ${output.tom = output.api.createMember(output.api.fetchInviteCode(output.anna))}
- evalScript: ${output.api.createBook(output.anna, 'Matilda')}
- runFlow:
    file: subflows/sign-in.yaml
    env:
      EMAIL: ${output.anna.email}
      PASSWORD: ${output.anna.password}
- runFlow:
    file: subflows/open-book.yaml
    env:
      TITLE: Matilda
- tapOn: Finished
- runFlow:
    file: subflows/wait-for-row.yaml
    env:
      TABLE: reading_states
- runFlow:
    file: subflows/sign-in.yaml
    env:
      EMAIL: ${output.tom.email}
      PASSWORD: ${output.tom.password}
- assertVisible: Matilda, Want
- runFlow:
    file: subflows/open-book.yaml
    env:
      TITLE: Matilda
- scrollUntilVisible:
    element: 'Anna Reed: Finished'
