appId: app.hearthleaf
name: 'check 2: the invite code opens the shelf, and Profile lists both members'
onFlowStart:
  - runScript: scripts/api.js
---
- evalScript: ${output.anna = output.api.createFamily()}
- evalScript: ${output.api.createBook(output.anna, 'Matilda')}
- evalScript: ${output.tom = output.api.createAccount('Tom Reed')}
- runFlow:
    file: subflows/sign-in.yaml
    env:
      EMAIL: ${output.tom.email}
      PASSWORD: ${output.tom.password}
- tapOn: I have a code
# The input is almost transparent, so the tap targets the cells between the label and the hint.
- tapOn:
    below: Invite code
    above: The owner of your family finds it in Profile.
- inputText: ${output.api.fetchInviteCode(output.anna)}
- tapOn: Join family
- assertVisible: Matilda, Want
- tapOn: Profile
- scrollUntilVisible:
    element: .*Anna Reed.*
- scrollUntilVisible:
    element: .*Tom Reed \(you\).*
