version: '2'
run:
  allow-parallel-runners: true
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, gocritic, nilerr, noctx, revive, unconvert, unparam, usetesting]
  settings:
    depguard:
      rules:
        product:
          files: ['**/cmd/**', '**/internal/**', '!$test', '!**/internal/servertest/**']
          deny:
            - { pkg: arrivo/dev, desc: Product code must not import dev tooling. }
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [arrivo]
