paths:
  /me/subscription:
    get:
      operationId: getSubscription
      summary: Return the caller's Pro state.
      responses:
        '200':
          description: The subscription.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }
        default: { $ref: '#/components/responses/Failure' }
  /me/receipts:
    post:
      operationId: submitReceipt
      summary: Verify a store receipt and apply its purchase to the caller's account.
      x-rate-limit: upload
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReceiptInput' }
      responses:
        '200':
          description: The subscription after the purchase.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ReceiptInput:
      type: object
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1, maxLength: 100000 }
    Subscription:
      type: object
      required: [isPro]
      properties:
        isPro: { type: boolean }
        planId: { type: string, description: Absent if the operator granted Pro. }
        expiresAt: { type: string, format: date-time, description: Absent if Pro has no end date. }
