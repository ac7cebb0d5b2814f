# Goes from the shelf to the settings of the reader's floating bar.
appId: app.hearthleaf
---
- runFlow:
    file: open-reader.yaml
    env:
      TITLE: Short Novel
- tapOn: Reader settings
- tapOn: Floating bar
