# Goes from the shelf to the Lookup sheet of 行.
appId: app.hearthleaf
---
- runFlow:
    file: open-reader.yaml
    env:
      TITLE: Family Primer
# The page holds one large character.
- longPressOn:
    point: 50%,28%
- assertVisible: Save to word list
