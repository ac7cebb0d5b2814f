# Signs in with EMAIL and PASSWORD on a new installation.
appId: app.hearthleaf
---
- runFlow: launch-fresh.yaml
- tapOn: Sign in
- runFlow:
    file: fill-field.yaml
    env:
      LABEL: E-mail
      VALUE: ${EMAIL}
- pressKey: Enter
- inputText: ${PASSWORD}
- pressKey: Enter
- extendedWaitUntil:
    notVisible: Welcome back
    timeout: 20000
# iOS may offer to save the password.
- runFlow:
    when:
      platform: iOS
      visible: Not Now
    commands:
      - tapOn: Not Now
