paths:
  /users/{userId}/cars:
    parameters:
      - $ref: '#/components/parameters/UserId'
    get:
      operationId: listCars
      summary: List a user's cars, oldest first.
      responses:
        '200':
          description: The whole garage.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CarList' }
        default: { $ref: '#/components/responses/Failure' }
  /cars:
    post:
      operationId: createCar
      summary: Add a car to the caller's garage, which holds at most 50.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CarInput' }
      responses:
        '201':
          description: The new car.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Car' }
        default: { $ref: '#/components/responses/Failure' }
  /cars/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getCar
      summary: Return a car.
      responses:
        '200':
          description: The car.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Car' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateCar
      summary: Replace the details, photos and modifications of the caller's car.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CarInput' }
      responses:
        '200':
          description: The updated car.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Car' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteCar
      summary: Delete the caller's car and untag its sessions.
      responses:
        '204': { description: The car is deleted. }
        default: { $ref: '#/components/responses/Failure' }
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
    ModificationCategory: { type: string, enum: [engine, suspension, wheels, aero, interior, other] }
    ModificationInput:
      type: object
      required: [name, category]
      properties:
        id: { type: string, format: uuid, description: Set for an existing modification so that it keeps its addedAt. }
        name: { type: string, maxLength: 80 }
        category: { $ref: '#/components/schemas/ModificationCategory' }
        note: { type: string, maxLength: 300 }
    Modification:
      type: object
      required: [id, carId, name, category, addedAt]
      properties:
        id: { type: string, format: uuid }
        carId: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: '#/components/schemas/ModificationCategory' }
        note: { type: string }
        addedAt: { type: string, format: date-time }
    CarInput:
      type: object
      required: [make, model, year]
      properties:
        make: { type: string, maxLength: 40 }
        model: { type: string, maxLength: 40 }
        year: { type: integer, minimum: 1886, maximum: 2100 }
        nickname: { type: string, maxLength: 40 }
        color: { $ref: '#/components/schemas/CarColor' }
        startOdometerKm: { type: number, minimum: 0, maximum: 10000000, x-go-type-skip-optional-pointer: true }
        photoUrls: { type: array, maxItems: 6, items: { $ref: '#/components/schemas/MediaUrl' } }
        modifications: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/ModificationInput' } }
    Car:
      allOf:
        - $ref: '#/components/schemas/CarSummary'
        - type: object
          required: [ownerId, startOdometerKm, trackedKm, photoUrls, modifications, createdAt]
          properties:
            ownerId: { type: string, format: uuid }
            startOdometerKm: { type: number }
            trackedKm: { type: number, description: Total distance of the sessions tagged to the car. }
            photoUrls: { type: array, items: { $ref: '#/components/schemas/MediaUrl' } }
            modifications: { type: array, items: { $ref: '#/components/schemas/Modification' } }
            createdAt: { type: string, format: date-time }
    CarList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Car' } }
