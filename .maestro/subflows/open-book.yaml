# Goes from the shelf to the page of the book named TITLE.
appId: app.hearthleaf
---
- runFlow:
    file: scroll-and-tap.yaml
    env:
      TEXT: '${TITLE}, (Want|Reading|Finished).*'
- assertVisible: Log session
