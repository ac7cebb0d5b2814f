# Goes from the shelf to the reader of the book named TITLE.
appId: app.hearthleaf
---
- runFlow: open-book.yaml
# Android appends the progress to the button's label.
- tapOn: Read(, .*)?
- extendedWaitUntil:
    visible: Close book
    timeout: 30000
