# Types VALUE into the field named LABEL.
appId: app.hearthleaf
---
# Index 0 is the label above the field.
- tapOn:
    text: ${LABEL}
    index: 1
- inputText: ${VALUE}
