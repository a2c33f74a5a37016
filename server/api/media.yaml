paths:
  /media:
    post:
      operationId: uploadMedia
      summary: Store a JPEG, PNG or WebP photo of at most 15 MB and 60 megapixels as an upright JPEG without metadata.
      x-rate-limit: upload
      x-max-body-bytes: 15728640
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored photo. It is deleted after a day unless a resource refers to it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Media' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Media:
      type: object
      required: [url]
      properties:
        url: { $ref: '#/components/schemas/MediaUrl' }
