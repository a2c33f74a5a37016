components:
  schemas:
    CarColor: { type: string, enum: [red, orange, yellow, green, blue, purple, brown, white, silver, grey, black] }
    CarSummary:
      type: object
      required: [id, make, model, year]
      properties:
        id: { type: string, format: uuid }
        make: { type: string }
        model: { type: string }
        year: { type: integer }
        nickname: { type: string }
        color: { $ref: '#/components/schemas/CarColor' }
