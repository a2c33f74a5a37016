openapi: 3.1.0
info:
  title: Camber API
  version: 1.0.0
  description: |
    Ids are UUIDs, times are RFC 3339 and geometry is `[lat, lon][]`. A list is `{items, nextCursor}`.
    Every Pro gate answers 402. A resource that the caller may not see answers 404.

    The server enforces these operation extensions:
    - `x-rate-limit`: name of the rate limit that applies.
    - `x-max-body-bytes`: request body limit, 1 MiB by default.
    - `x-service-validates-body`: the service validates the body, because it is too large for schema validation.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether the server can reach its database.
      security: []
      responses:
        '200':
          description: The server is healthy.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    UserId: { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 1000 }
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: Stable identifier of the cause. }
        message: { type: string, description: Technical description for developers. }
        fieldErrors:
          type: object
          description: Error code by request field name.
          additionalProperties: { type: string }
    Latitude: { type: number, minimum: -90, maximum: 90 }
    Longitude: { type: number, minimum: -180, maximum: 180 }
    Coordinate:
      type: object
      required: [lat, lon]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
    LatLon:
      type: array
      minItems: 2
      maxItems: 2
      items: { type: number }
      prefixItems:
        - { type: number, minimum: -90, maximum: 90 }
        - { type: number, minimum: -180, maximum: 180 }
      x-go-type: geo.Point
      x-go-type-import: { path: camber/server/internal/geo }
    MediaUrl:
      type: string
      description: URL from `POST /media`, relative to the server's base URL.
      maxLength: 100
    TimeZone: { type: string, description: IANA time zone name., minLength: 1, maxLength: 64 }
    UserSummary:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        avatarUrl: { $ref: '#/components/schemas/MediaUrl' }
