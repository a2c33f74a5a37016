paths:
  /geocoding/search:
    get:
      operationId: searchLocations
      summary: Find named locations by prefix, ignoring case and accents, those nearer to `lat` and `lon` first.
      parameters:
        - { name: query, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 100 } }
        - { name: lat, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lon, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: The best matches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GeocodingResults' }
        default: { $ref: '#/components/responses/Failure' }
  /geocoding/reverse:
    get:
      operationId: getLocationName
      summary: Name a position.
      parameters:
        - { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lon, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: The name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LocationName' }
        default: { $ref: '#/components/responses/Failure' }
  /road-coverage:
    get:
      operationId: getRoadCoverage
      summary: Return the area in which route generation and geocoding work.
      responses:
        '200':
          description: The area.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoadCoverage' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    LocationKind:
      type: string
      enum: [town, village, neighbourhood, pass, viewpoint, fuel, food, parking, landmark, road]
    GeocodingResult:
      type: object
      required: [name, kind, lat, lon]
      properties:
        name: { type: string }
        kind: { $ref: '#/components/schemas/LocationKind' }
        locality: { type: string, description: The nearest settlement. }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
    GeocodingResults:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GeocodingResult' } }
    LocationName:
      type: object
      properties:
        name: { type: string, description: Absent if nothing named is near. }
        settlementName: { type: string, description: The town or village at or nearest to the position. }
    RoadCoverage:
      type: object
      properties:
        bounds:
          type: array
          description: '`[minLon, minLat, maxLon, maxLat]`. Absent on a server without road data.'
          items: { type: number }
