components:
  schemas:
    ManeuverType:
      type: string
      enum:
        [
          depart,
          straight,
          slightLeft,
          left,
          sharpLeft,
          slightRight,
          right,
          sharpRight,
          keepLeft,
          keepRight,
          roundabout,
          arrive,
        ]
    Maneuver:
      type: object
      required: [type, routeProgressM]
      properties:
        type: { $ref: '#/components/schemas/ManeuverType' }
        routeProgressM: { type: number, description: Distance along the geometry. }
        roadName: { type: string }
        exitNumber: { type: integer, description: Set for a roundabout. }
    RouteLine:
      description: What is needed to draw and drive a route. Candidates, saved routes and events' copies share it.
      type: object
      required: [name, geometry, distanceKm, durationMin, curvinessScore, maneuvers]
      properties:
        name: { type: string }
        geometry: { type: array, items: { $ref: '#/components/schemas/LatLon' } }
        distanceKm: { type: number }
        durationMin: { type: number }
        curvinessScore: { type: integer }
        maneuvers:
          type: array
          description: Empty for an imported or recorded line.
          items: { $ref: '#/components/schemas/Maneuver' }
