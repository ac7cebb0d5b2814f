# Saves the word in the Lookup sheet, and goes to Word List.
appId: app.hearthleaf
---
- tapOn: Save to word list
- assertNotVisible: Save to word list
- tapOn: Close book
- tapOn: Back
- tapOn: Growth
- runFlow:
    file: scroll-and-tap.yaml
    env:
      TEXT: '.*Word List.*'
