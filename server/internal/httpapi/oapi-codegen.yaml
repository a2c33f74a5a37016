package: httpapi
output: internal/httpapi/httpapi.gen.go
generate:
  std-http-server: true
  strict-server: true
additional-imports:
  - { package: camber/server/internal/apimodel, alias: . }
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer-on-container-types: true
  type-mapping:
    number:
      default: { type: float64 }
  # These handlers need the http.Request itself and are registered by hand.
  exclude-operation-ids: [uploadMedia, connectLiveDrive]
