flows:
  - 'check-*'
testOutputDir: output/maestro
