appId: app.hearthleaf
name: 'check 10: a public review is visible signed out until it is set back to family'
onFlowStart:
  - runScript: scripts/api.js
---
- evalScript: ${output.anna = output.api.createFamily()}
- evalScript: ${output.api.createBook(output.anna, 'Matilda')}
- runFlow:
    file: subflows/sign-in.yaml
    env:
      EMAIL: ${output.anna.email}
      PASSWORD: ${output.anna.password}
- runFlow:
    file: subflows/open-book.yaml
    env:
      TITLE: Matilda
- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      TEXT: Reviews
- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      TEXT: Write a review
- tapOn: 5 stars
- tapOn: What stayed with you\?
- inputText: Small, clever and brave.
- tapOn: Save
- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      TEXT: Options for your review
- tapOn: Make public.*
- scrollUntilVisible:
    element: Copy link
- evalScript: ${output.link = output.api.buildShareLink(output.api.fetchShareId(output.anna))}

- runFlow:
    file: subflows/open-link-signed-out.yaml
    env:
      LINK: ${output.link}
- assertVisible: .*Small, clever and brave.*

- runFlow:
    file: subflows/sign-in.yaml
    env:
      EMAIL: ${output.anna.email}
      PASSWORD: ${output.anna.password}
- runFlow:
    file: subflows/open-book.yaml
    env:
      TITLE: Matilda
- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      TEXT: Reviews
- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      TEXT: Options for your review
- tapOn: Stop sharing.*
- assertVisible: Stop sharing\?
- tapOn: Stop sharing
- repeat:
    times: 30
    while:
      true: ${output.api.fetchShareId(output.anna) !== null}
    commands:
      - waitForAnimationToEnd

- runFlow:
    file: subflows/open-link-signed-out.yaml
    env:
      LINK: ${output.link}
- assertVisible: No longer shared
