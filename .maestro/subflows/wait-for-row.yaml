# Waits until the family of output.anna has a row in TABLE on the server.
appId: app.hearthleaf
---
- repeat:
    times: 30
    while:
      true: ${output.api.fetchRows(output.anna, TABLE).length === 0}
    commands:
      - waitForAnimationToEnd
- assertTrue: ${output.api.fetchRows(output.anna, TABLE).length > 0}
