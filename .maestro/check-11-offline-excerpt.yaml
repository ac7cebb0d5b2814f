appId: app.hearthleaf
name: 'check 11: an excerpt saved offline is pending, then reaches the other member'
onFlowStart:
  - runScript: scripts/api.js
onFlowComplete:
  - setAirplaneMode: disabled
# The iOS simulator has no airplane mode.
tags:
  - android-only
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
- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      TEXT: Excerpts
- setAirplaneMode: enabled
- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      TEXT: Add excerpt
- tapOn: Type or paste a passage
- inputText: Never do anything by halves.
- tapOn: Save
- scrollUntilVisible:
    element: .*Pending.*
- setAirplaneMode: disabled
- extendedWaitUntil:
    notVisible: .*Pending.*
    timeout: 60000
- runFlow:
    file: subflows/sign-in.yaml
    env:
      EMAIL: ${output.tom.email}
      PASSWORD: ${output.tom.password}
- runFlow:
    file: subflows/open-book.yaml
    env:
      TITLE: Matilda
- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      TEXT: Excerpts
- scrollUntilVisible:
    element: .*Never do anything by halves.*
