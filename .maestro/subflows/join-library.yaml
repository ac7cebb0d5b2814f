# Signs in as a new member of the family that has INVITE_CODE and the EPUBs.
appId: app.hearthleaf
---
- evalScript: ${output.tom = output.api.createMember(INVITE_CODE)}
- runFlow:
    file: sign-in.yaml
    env:
      EMAIL: ${output.tom.email}
      PASSWORD: ${output.tom.password}
