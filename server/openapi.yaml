openapi: 3.0.3
info:
  title: Hearthleaf API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: get_account
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /account/deletion:
    post:
      operationId: delete_account
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletionRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /account/deletion-summary:
    get:
      operationId: get_deletion_summary
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionSummary'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /account/password:
    put:
      operationId: change_password
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /account/sessions:
    get:
      operationId: list_sessions
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthSessionList'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /account/sessions/{session_id}:
    delete:
      operationId: revoke_session
      parameters:
      - in: path
        name: session_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /auth/pair:
    post:
      operationId: pair_device
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PairRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /auth/recovery:
    post:
      operationId: request_recovery
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecoveryRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /auth/recovery/confirm:
    post:
      operationId: confirm_recovery
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecoveryConfirmRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /auth/refresh:
    post:
      operationId: refresh_access_token
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RefreshResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /auth/signin:
    post:
      operationId: sign_in
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /auth/signout:
    post:
      operationId: sign_out
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /auth/signup:
    post:
      operationId: sign_up
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /books:
    post:
      operationId: create_book
      tags:
      - books
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookCreateRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /books/{book_id}:
    patch:
      operationId: update_book
      parameters:
      - in: path
        name: book_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - books
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookUpdateRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
    delete:
      operationId: delete_book
      parameters:
      - in: path
        name: book_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - books
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /books/{book_id}/cover:
    put:
      operationId: set_cover
      parameters:
      - in: path
        name: book_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: image_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
        description: Defaults to the caller
      tags:
      - books
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
    delete:
      operationId: delete_cover
      parameters:
      - in: path
        name: book_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
        description: Defaults to the caller
      tags:
      - books
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /books/{book_id}/files:
    post:
      operationId: upload_file_chunk
      parameters:
      - in: path
        name: book_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: file_name
        schema:
          type: string
          maxLength: 255
          minLength: 1
        required: true
      - in: query
        name: kind
        schema:
          enum:
          - epub
          - audio
          - narration
          type: string
          minLength: 1
        required: true
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: offset
        schema:
          type: integer
          minimum: 0
        required: true
      - in: query
        name: sha256
        schema:
          type: string
          pattern: ^[0-9a-f]{64}$
          minLength: 1
        required: true
      - in: query
        name: size_bytes
        schema:
          type: integer
          minimum: 0
        required: true
      - in: query
        name: title
        schema:
          type: string
          maxLength: 300
      - in: query
        name: upload_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - books
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadProgress'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /books/{book_id}/position:
    put:
      operationId: change_position
      parameters:
      - in: path
        name: book_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - books
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PositionRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /books/{book_id}/review:
    put:
      operationId: save_review
      parameters:
      - in: path
        name: book_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - books
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
    delete:
      operationId: delete_review
      parameters:
      - in: path
        name: book_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - books
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /books/{book_id}/state:
    put:
      operationId: change_reading_status
      parameters:
      - in: path
        name: book_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - books
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StatusChangeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /books/{book_id}/track-order:
    put:
      operationId: reorder_tracks
      parameters:
      - in: path
        name: book_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - books
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TrackOrderRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /catalog/isbn/{isbn}:
    get:
      operationId: get_catalog_entry_by_isbn
      parameters:
      - in: path
        name: isbn
        schema:
          type: string
        required: true
      tags:
      - catalog
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogEntry'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /catalog/search:
    get:
      operationId: search_catalog
      parameters:
      - in: query
        name: query
        schema:
          type: string
          maxLength: 300
        required: true
      tags:
      - catalog
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogSearchResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /children:
    post:
      operationId: create_child
      tags:
      - children
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChildCreateRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /children/{member_id}/devices:
    get:
      operationId: list_child_devices
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - children
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChildDeviceList'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /children/{member_id}/devices/{session_id}:
    delete:
      operationId: revoke_child_device
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: session_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - children
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /children/{member_id}/pairing-code:
    post:
      operationId: create_pairing_code
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - children
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PairingCode'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /dictionary/lookup:
    post:
      operationId: look_up_forms
      tags:
      - dictionary
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DictionaryLookupRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DictionaryLookup'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /excerpts:
    post:
      operationId: create_excerpt
      tags:
      - excerpts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExcerptCreateRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /excerpts/{excerpt_id}:
    patch:
      operationId: update_excerpt
      parameters:
      - in: path
        name: excerpt_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - excerpts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExcerptUpdateRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
    delete:
      operationId: delete_excerpt
      parameters:
      - in: path
        name: excerpt_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - excerpts
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /export:
    get:
      operationId: export_archive
      tags:
      - export
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /export/words:
    get:
      operationId: export_words
      parameters:
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - export
      security:
      - accessToken: []
      responses:
        '200':
          content:
            text/plain:
              schema:
                type: string
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /family:
    post:
      operationId: create_family
      tags:
      - family
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FamilyCreateRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
    delete:
      operationId: delete_family
      tags:
      - family
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /family/invite-code:
    post:
      operationId: renew_invite_code
      tags:
      - family
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /family/join:
    post:
      operationId: join_family
      tags:
      - family
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FamilyJoinRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /family/leave:
    post:
      operationId: leave_family
      tags:
      - family
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /family/owner:
    put:
      operationId: transfer_ownership
      tags:
      - family
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OwnerChangeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /files/{file_id}:
    get:
      operationId: download_file
      parameters:
      - in: header
        name: If-Range
        schema:
          type: string
      - in: header
        name: Range
        schema:
          type: string
      - in: path
        name: file_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - signedUrl: []
      - accessToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
    delete:
      operationId: delete_file
      parameters:
      - in: path
        name: file_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /files/{file_id}/dictionary:
    get:
      operationId: get_file_dictionary
      description: The entries for the words of one EPUB, in the format of `docs/dictionary.md`.
      parameters:
      - in: path
        name: file_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /files/{file_id}/url:
    post:
      operationId: create_file_url
      parameters:
      - in: path
        name: file_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignedUrl'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /health:
    get:
      operationId: get_health
      description: Succeeds if the server can query its database.
      tags:
      - health
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /images/{image_id}:
    get:
      operationId: download_image
      parameters:
      - in: path
        name: image_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          enum:
          - thumbnail
          - full
          type: string
          default: full
          minLength: 1
      tags:
      - images
      security:
      - accessToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /imports:
    post:
      operationId: import_books
      parameters:
      - in: query
        name: date_order
        schema:
          enum:
          - day_first
          - month_first
          type: string
          minLength: 1
      - in: query
        name: dry_run
        schema:
          type: boolean
          default: false
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReply'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /logs:
    post:
      operationId: create_reading_log
      tags:
      - logs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LogCreateRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /logs/{log_id}:
    patch:
      operationId: update_reading_log
      parameters:
      - in: path
        name: log_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - logs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LogUpdateRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
    delete:
      operationId: delete_reading_log
      parameters:
      - in: path
        name: log_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - logs
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /members/{member_id}:
    patch:
      operationId: update_member
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberUpdateRequest'
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
    delete:
      operationId: remove_member
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /members/{member_id}/avatar:
    put:
      operationId: set_avatar
      parameters:
      - in: query
        name: image_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
    delete:
      operationId: delete_avatar
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /members/{member_id}/guardian:
    put:
      operationId: set_guardian
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuardianChangeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /public/{share_id}:
    get:
      operationId: get_public_share
      description: Replies with an HTML page unless `Accept` prefers `application/json`.
      parameters:
      - in: path
        name: share_id
        schema:
          type: string
        required: true
      tags:
      - public
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicShare'
            text/html:
              schema:
                type: string
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
            text/html:
              schema:
                type: string
          description: ''
  /shares/{share_id}:
    put:
      operationId: publish_share
      parameters:
      - in: path
        name: share_id
        schema:
          type: string
        required: true
      tags:
      - shares
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShareRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
    delete:
      operationId: revoke_share
      parameters:
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: share_id
        schema:
          type: string
        required: true
      tags:
      - shares
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /sync:
    get:
      operationId: get_sync_page
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      tags:
      - sync
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /tracks/{track_id}:
    patch:
      operationId: update_track
      parameters:
      - in: path
        name: track_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tracks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TrackUpdateRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /uploads/{upload_id}:
    delete:
      operationId: cancel_upload
      parameters:
      - in: path
        name: upload_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /word-reviews:
    post:
      operationId: create_word_review
      tags:
      - word-reviews
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WordReviewRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
  /words:
    put:
      operationId: save_word
      tags:
      - words
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WordSaveRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
    patch:
      operationId: update_word_definition
      tags:
      - words
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WordUpdateRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
    delete:
      operationId: delete_word
      parameters:
      - in: query
        name: book_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: headword
        schema:
          type: string
          maxLength: 100
          minLength: 1
        required: true
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - words
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request was refused
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: An unexpected fault
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          description: Empty for a child's device
        display_name:
          type: string
        member_id:
          type: string
          format: uuid
          nullable: true
        is_child_device:
          type: boolean
      required:
      - display_name
      - email
      - id
      - is_child_device
      - member_id
    AccountDeletionRequest:
      type: object
      properties:
        password:
          type: string
          maxLength: 128
      required:
      - password
    AudioFormat:
      enum:
      - mp3
      - m4a
      type: string
    AudioPosition:
      type: object
      properties:
        track_id:
          type: string
          format: uuid
        seconds:
          type: number
          format: double
          minimum: 0
      required:
      - seconds
      - track_id
    AudioTrack:
      type: object
      properties:
        id:
          type: string
          format: uuid
        book_id:
          type: string
          format: uuid
        title:
          type: string
        file_name:
          type: string
        kind:
          $ref: '#/components/schemas/TrackKind'
        format:
          $ref: '#/components/schemas/AudioFormat'
        duration_seconds:
          type: number
          format: double
        order:
          type: integer
          nullable: true
        size_bytes:
          type: integer
        sha256:
          type: string
        added_by_id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
      required:
      - added_by_id
      - book_id
      - created_at
      - duration_seconds
      - file_name
      - format
      - id
      - kind
      - order
      - sha256
      - size_bytes
      - title
    AuthResult:
      type: object
      properties:
        access_token:
          type: string
        refresh_token:
          type: string
        account:
          $ref: '#/components/schemas/Account'
      required:
      - access_token
      - account
      - refresh_token
    AuthSession:
      type: object
      properties:
        id:
          type: string
          format: uuid
        device_name:
          type: string
        created_at:
          type: string
          format: date-time
        last_used_at:
          type: string
          format: date-time
        is_current:
          type: boolean
          readOnly: true
      required:
      - created_at
      - device_name
      - id
      - is_current
      - last_used_at
    AuthSessionList:
      type: object
      properties:
        sessions:
          type: array
          items:
            $ref: '#/components/schemas/AuthSession'
      required:
      - sessions
    Book:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        authors:
          type: array
          items:
            type: string
        isbn:
          type: string
          nullable: true
        description:
          type: string
        page_count:
          type: integer
          nullable: true
        has_paper_copy:
          type: boolean
        is_archived:
          type: boolean
        cover_id:
          type: string
          format: uuid
          nullable: true
        added_by_id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
      required:
      - added_by_id
      - authors
      - cover_id
      - created_at
      - description
      - has_paper_copy
      - id
      - is_archived
      - isbn
      - page_count
      - title
    BookCompletion:
      type: object
      properties:
        id:
          type: string
        member_id:
          type: string
          format: uuid
        book_id:
          type: string
          format: uuid
        read_index:
          type: integer
        date:
          type: string
          format: date
          nullable: true
      required:
      - book_id
      - date
      - id
      - member_id
      - read_index
    BookCreateRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        authors:
          type: array
          items:
            type: string
            maxLength: 120
          maxItems: 10
        isbn:
          type: string
          nullable: true
        description:
          type: string
          maxLength: 4000
        page_count:
          type: integer
          maximum: 20000
          minimum: 1
          nullable: true
        has_paper_copy:
          type: boolean
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 300
      required:
      - id
      - member_id
      - title
    BookUpdateRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        authors:
          type: array
          items:
            type: string
            maxLength: 120
          maxItems: 10
        isbn:
          type: string
          nullable: true
        description:
          type: string
          maxLength: 4000
        page_count:
          type: integer
          maximum: 20000
          minimum: 1
          nullable: true
        has_paper_copy:
          type: boolean
        title:
          type: string
          maxLength: 300
        is_archived:
          type: boolean
      required:
      - member_id
    CatalogEntry:
      type: object
      properties:
        id:
          type: integer
        title:
          type: string
        authors:
          type: array
          items:
            type: string
        isbn:
          type: string
          nullable: true
        page_count:
          type: integer
          nullable: true
        published_year:
          type: integer
          nullable: true
      required:
      - authors
      - id
      - isbn
      - page_count
      - published_year
      - title
    CatalogSearchResult:
      type: object
      properties:
        entries:
          type: array
          items:
            $ref: '#/components/schemas/CatalogEntry'
      required:
      - entries
    CauseEnum:
      enum:
      - too_large
      - too_many_rows
      - not_csv
      - not_utf8
      - no_rows
      - no_title_column
      - malformed_csv
      - ambiguous_dates
      type: string
    ChildCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
          maxLength: 40
      required:
      - display_name
      - id
    ChildDeviceList:
      type: object
      properties:
        devices:
          type: array
          items:
            $ref: '#/components/schemas/Device'
      required:
      - devices
    DeletedFamily:
      type: object
      properties:
        name:
          type: string
        book_count:
          type: integer
        file_count:
          type: integer
        child_count:
          type: integer
      required:
      - book_count
      - child_count
      - file_count
      - name
    DeletionSummary:
      type: object
      properties:
        is_ownership_transfer_required:
          type: boolean
        log_count:
          type: integer
        review_count:
          type: integer
        excerpt_count:
          type: integer
        word_count:
          type: integer
        share_count:
          type: integer
        deleted_family:
          allOf:
          - $ref: '#/components/schemas/DeletedFamily'
          nullable: true
      required:
      - deleted_family
      - excerpt_count
      - is_ownership_transfer_required
      - log_count
      - review_count
      - share_count
      - word_count
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
        device_name:
          type: string
        created_at:
          type: string
          format: date-time
        last_used_at:
          type: string
          format: date-time
      required:
      - created_at
      - device_name
      - id
      - last_used_at
    DictionaryEntry:
      type: object
      properties:
        headword:
          type: string
        lang:
          $ref: '#/components/schemas/DictionaryLanguage'
        readings:
          type: array
          items:
            $ref: '#/components/schemas/DictionaryReading'
          description: Empty for an English entry
        senses:
          type: array
          items:
            $ref: '#/components/schemas/DictionarySense'
          description: Empty for a Chinese entry
        definition:
          type: string
          description: A short summary
      required:
      - definition
      - headword
      - lang
      - readings
      - senses
    DictionaryLanguage:
      type: string
      enum:
      - zh
      - en
    DictionaryLookup:
      type: object
      properties:
        entries:
          type: object
          additionalProperties:
            type: array
            items:
              $ref: '#/components/schemas/DictionaryEntry'
          description: The entries of each form, best first. A form without entries
            is omitted
      required:
      - entries
    DictionaryLookupRequest:
      type: object
      properties:
        forms:
          type: array
          items:
            type: string
            maxLength: 100
          maxItems: 32
      required:
      - forms
    DictionaryReading:
      type: object
      properties:
        pinyin:
          type: string
          description: Syllables with tone marks, separated by spaces
        tone:
          type: integer
          maximum: 5
          minimum: 1
          description: Of the first syllable
        syllables:
          type: array
          items:
            $ref: '#/components/schemas/DictionarySyllable'
        definitions:
          type: array
          items:
            type: string
      required:
      - definitions
      - pinyin
      - syllables
      - tone
    DictionarySense:
      type: object
      properties:
        part_of_speech:
          $ref: '#/components/schemas/PartOfSpeech'
        definition:
          type: string
      required:
      - definition
      - part_of_speech
    DictionarySyllable:
      type: object
      properties:
        pinyin:
          type: string
        tone:
          type: integer
          maximum: 5
          minimum: 1
          description: 5 is the neutral tone
      required:
      - pinyin
      - tone
    EpubFile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        book_id:
          type: string
          format: uuid
        size_bytes:
          type: integer
        sha256:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - book_id
      - created_at
      - id
      - sha256
      - size_bytes
    EpubPosition:
      type: object
      properties:
        file_id:
          type: string
          format: uuid
        cfi:
          type: string
          maxLength: 2000
        pct:
          type: number
          format: double
          maximum: 100
          minimum: 0
      required:
      - cfi
      - file_id
      - pct
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            $ref: '#/components/schemas/FieldErrorCode'
      required:
      - code
      - fields
      - message
    ErrorCode:
      enum:
      - malformed_request
      - not_authenticated
      - invalid_credentials
      - invalid_refresh_token
      - no_family
      - forbidden
      - sign_up_closed
      - not_found
      - no_longer_shared
      - method_not_allowed
      - already_in_family
      - ownership_not_transferred
      - family_has_members
      - email_not_configured
      - request_too_large
      - file_too_large
      - image_too_large
      - quota_exceeded
      - unsupported_file_type
      - range_not_satisfiable
      - validation_failed
      - file_damaged
      - drm_protected
      - archive_bomb
      - checksum_mismatch
      - throttled
      - server_error
      type: string
    Excerpt:
      type: object
      properties:
        id:
          type: string
          format: uuid
        member_id:
          type: string
          format: uuid
        book_id:
          type: string
          format: uuid
        text:
          type: string
        location:
          type: string
        epub_cfi:
          type: string
          nullable: true
        epub_file_id:
          type: string
          format: uuid
          nullable: true
        share_id:
          type: string
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - book_id
      - created_at
      - epub_cfi
      - epub_file_id
      - id
      - location
      - member_id
      - share_id
      - text
    ExcerptCreateRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        location:
          type: string
          maxLength: 300
        id:
          type: string
          format: uuid
        book_id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 2000
        epub_cfi:
          type: string
          nullable: true
          maxLength: 2000
        epub_file_id:
          type: string
          format: uuid
          nullable: true
        changed_at:
          type: string
          format: date-time
      required:
      - book_id
      - changed_at
      - id
      - member_id
      - text
    ExcerptUpdateRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        location:
          type: string
          maxLength: 300
        text:
          type: string
          maxLength: 2000
      required:
      - member_id
    Family:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        owner_id:
          type: string
          format: uuid
        invite_code:
          type: string
          nullable: true
        invite_expires_at:
          type: string
          format: date-time
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - id
      - invite_code
      - invite_expires_at
      - name
      - owner_id
    FamilyCreateRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 40
      required:
      - name
    FamilyJoinRequest:
      type: object
      properties:
        invite_code:
          type: string
      required:
      - invite_code
    FieldErrorCode:
      type: string
      enum:
      - required
      - invalid
      - too_short
      - too_long
      - too_many
      - out_of_range
      - email_taken
      - password_too_common
      - invite_code_not_found
      - code_not_found
      - wrong_password
      - future_date
    FileFormatEnum:
      enum:
      - goodreads
      - storygraph
      - spreadsheet
      type: string
    GuardianChangeRequest:
      type: object
      properties:
        is_guardian:
          type: boolean
      required:
      - is_guardian
    ImportRefusal:
      type: object
      properties:
        cause:
          $ref: '#/components/schemas/CauseEnum'
        row_number:
          type: integer
          nullable: true
        value:
          type: string
          nullable: true
      required:
      - cause
      - row_number
      - value
    ImportReply:
      type: object
      description: Exactly one of the two is null.
      properties:
        refusal:
          allOf:
          - $ref: '#/components/schemas/ImportRefusal'
          nullable: true
        summary:
          allOf:
          - $ref: '#/components/schemas/ImportSummary'
          nullable: true
      required:
      - refusal
      - summary
    ImportSkippedRow:
      type: object
      properties:
        row_number:
          type: integer
        title:
          type: string
        reason:
          $ref: '#/components/schemas/ImportSkippedRowReasonEnum'
      required:
      - reason
      - row_number
      - title
    ImportSkippedRowReasonEnum:
      enum:
      - missing_title
      - title_too_long
      - too_many_cells
      - not_a_book
      - duplicate_row
      type: string
    ImportSummary:
      type: object
      properties:
        file_format:
          $ref: '#/components/schemas/FileFormatEnum'
        row_count:
          type: integer
        added_book_count:
          type: integer
        matched_book_count:
          type: integer
        skipped_count:
          type: integer
        status_count:
          type: integer
        undated_count:
          type: integer
        review_count:
          type: integer
        warning_count:
          type: integer
        skipped_rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportSkippedRow'
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/ImportWarning'
      required:
      - added_book_count
      - file_format
      - matched_book_count
      - review_count
      - row_count
      - skipped_count
      - skipped_rows
      - status_count
      - undated_count
      - warning_count
      - warnings
    ImportWarning:
      type: object
      properties:
        row_number:
          type: integer
        title:
          type: string
        reason:
          $ref: '#/components/schemas/ImportWarningReasonEnum'
      required:
      - reason
      - row_number
      - title
    ImportWarningReasonEnum:
      enum:
      - invalid_isbn
      - rounded_isbn
      - invalid_date
      - unknown_status
      - invalid_rating
      - review_without_rating
      - review_truncated
      - status_kept
      - review_kept
      type: string
    LogCreateRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        changed_at:
          type: string
          format: date-time
        pages_to:
          type: integer
          maximum: 20000
          minimum: 1
          nullable: true
        progress_pct:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
        id:
          type: string
          format: uuid
        book_id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        seconds:
          type: integer
          maximum: 86400
          minimum: 1
        source:
          $ref: '#/components/schemas/LogSource'
        read_index:
          type: integer
          maximum: 10000
          minimum: 0
        group_id:
          type: string
          format: uuid
          nullable: true
      required:
      - book_id
      - changed_at
      - date
      - id
      - member_id
      - read_index
      - seconds
      - source
    LogSource:
      enum:
      - manual
      - reader
      - audio
      type: string
    LogUpdateRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        changed_at:
          type: string
          format: date-time
        pages_to:
          type: integer
          maximum: 20000
          minimum: 1
          nullable: true
        progress_pct:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
        date:
          type: string
          format: date
        seconds:
          type: integer
          maximum: 86400
          minimum: 1
      required:
      - changed_at
      - member_id
    MailLanguage:
      enum:
      - en
      - zh
      type: string
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
        role:
          $ref: '#/components/schemas/MemberRole'
        is_guardian:
          type: boolean
        is_child:
          type: boolean
        is_active:
          type: boolean
        interests:
          type: array
          items:
            type: string
        weekly_goal_minutes:
          type: integer
          nullable: true
        avatar_id:
          type: string
          format: uuid
          nullable: true
        joined_at:
          type: string
          format: date-time
      required:
      - avatar_id
      - display_name
      - id
      - interests
      - is_active
      - is_child
      - is_guardian
      - joined_at
      - role
      - weekly_goal_minutes
    MemberRole:
      enum:
      - owner
      - member
      type: string
    MemberUpdateRequest:
      type: object
      properties:
        display_name:
          type: string
          maxLength: 40
        interests:
          type: array
          items:
            type: string
            maxLength: 30
          maxItems: 20
        weekly_goal_minutes:
          type: integer
          maximum: 10080
          minimum: 1
          nullable: true
    OwnerChangeRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
      required:
      - member_id
    PairRequest:
      type: object
      properties:
        device_name:
          type: string
          default: ''
          maxLength: 100
        code:
          type: string
      required:
      - code
    PairingCode:
      type: object
      properties:
        code:
          type: string
        expires_at:
          type: string
          format: date-time
      required:
      - code
      - expires_at
    PartOfSpeech:
      type: string
      enum:
      - noun
      - verb
      - adjective
      - adverb
      - pronoun
      - determiner
      - preposition
      - conjunction
      - interjection
      - contraction
    PasswordChangeRequest:
      type: object
      properties:
        current_password:
          type: string
          maxLength: 128
        new_password:
          type: string
          maxLength: 128
          minLength: 8
      required:
      - current_password
      - new_password
    PositionRequest:
      type: object
      description: Has exactly one of `epub` and `audio`.
      properties:
        member_id:
          type: string
          format: uuid
        read_index:
          type: integer
          maximum: 10000
          minimum: 0
        date:
          type: string
          format: date
        changed_at:
          type: string
          format: date-time
        progress_pct:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
        epub:
          $ref: '#/components/schemas/EpubPosition'
        audio:
          $ref: '#/components/schemas/AudioPosition'
      required:
      - changed_at
      - date
      - member_id
      - progress_pct
      - read_index
    PublicShare:
      type: object
      properties:
        share_id:
          type: string
        kind:
          $ref: '#/components/schemas/ShareKind'
        book_title:
          type: string
        text:
          type: string
        rating:
          type: integer
          nullable: true
        author_name:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - author_name
      - book_title
      - created_at
      - kind
      - rating
      - share_id
      - text
    ReadingLog:
      type: object
      properties:
        id:
          type: string
          format: uuid
        member_id:
          type: string
          format: uuid
        book_id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        seconds:
          type: integer
        pages_to:
          type: integer
          nullable: true
        progress_pct:
          type: integer
          nullable: true
        source:
          $ref: '#/components/schemas/LogSource'
        read_index:
          type: integer
        group_id:
          type: string
          format: uuid
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - book_id
      - created_at
      - date
      - group_id
      - id
      - member_id
      - pages_to
      - progress_pct
      - read_index
      - seconds
      - source
    ReadingState:
      type: object
      properties:
        id:
          type: string
        member_id:
          type: string
          format: uuid
        book_id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ReadingStatus'
        progress_pct:
          type: integer
        read_index:
          type: integer
        last_read_on:
          type: string
          format: date
          nullable: true
        started_at:
          type: string
          format: date-time
          nullable: true
        finished_at:
          type: string
          format: date-time
          nullable: true
        status_updated_at:
          type: string
          format: date-time
        epub_cfi:
          type: string
          nullable: true
        epub_file_id:
          type: string
          format: uuid
          nullable: true
        epub_pct:
          type: number
          format: double
          nullable: true
        epub_position_updated_at:
          type: string
          format: date-time
          nullable: true
        audio_track_id:
          type: string
          format: uuid
          nullable: true
        audio_position_seconds:
          type: number
          format: double
          nullable: true
        audio_position_updated_at:
          type: string
          format: date-time
          nullable: true
        position_pct:
          type: integer
          nullable: true
        position_date:
          type: string
          format: date
          nullable: true
        position_updated_at:
          type: string
          format: date-time
          nullable: true
      required:
      - audio_position_seconds
      - audio_position_updated_at
      - audio_track_id
      - book_id
      - epub_cfi
      - epub_file_id
      - epub_pct
      - epub_position_updated_at
      - finished_at
      - id
      - last_read_on
      - member_id
      - position_date
      - position_pct
      - position_updated_at
      - progress_pct
      - read_index
      - started_at
      - status
      - status_updated_at
    ReadingStatus:
      enum:
      - want
      - reading
      - paused
      - finished
      type: string
    RecoveryConfirmRequest:
      type: object
      properties:
        device_name:
          type: string
          default: ''
          maxLength: 100
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
        new_password:
          type: string
          maxLength: 128
          minLength: 8
      required:
      - code
      - email
      - new_password
    RecoveryRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        language:
          allOf:
          - $ref: '#/components/schemas/MailLanguage'
          default: en
      required:
      - email
    RefreshResult:
      type: object
      properties:
        access_token:
          type: string
      required:
      - access_token
    RefreshTokenRequest:
      type: object
      properties:
        refresh_token:
          type: string
      required:
      - refresh_token
    Review:
      type: object
      properties:
        id:
          type: string
        member_id:
          type: string
          format: uuid
        book_id:
          type: string
          format: uuid
        rating:
          type: integer
        text:
          type: string
        share_id:
          type: string
          nullable: true
        created_at:
          type: string
          format: date-time
        updated_at:
          type: string
          format: date-time
      required:
      - book_id
      - created_at
      - id
      - member_id
      - rating
      - share_id
      - text
      - updated_at
    ReviewRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        rating:
          type: integer
          maximum: 5
          minimum: 1
        text:
          type: string
          maxLength: 5000
        changed_at:
          type: string
          format: date-time
      required:
      - changed_at
      - member_id
      - rating
      - text
    ShareKind:
      enum:
      - review
      - excerpt
      type: string
    ShareRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ShareKind'
        item_id:
          type: string
          maxLength: 73
      required:
      - item_id
      - kind
      - member_id
    SignInRequest:
      type: object
      properties:
        device_name:
          type: string
          default: ''
          maxLength: 100
        email:
          type: string
          format: email
          maxLength: 254
        password:
          type: string
          maxLength: 128
      required:
      - email
      - password
    SignUpRequest:
      type: object
      properties:
        device_name:
          type: string
          default: ''
          maxLength: 100
        email:
          type: string
          format: email
          maxLength: 254
        password:
          type: string
          maxLength: 128
          minLength: 8
        display_name:
          type: string
          maxLength: 40
      required:
      - display_name
      - email
      - password
    SignedUrl:
      type: object
      properties:
        path:
          type: string
        expires_at:
          type: string
          format: date-time
      required:
      - expires_at
      - path
    StatusChangeRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ReadingStatus'
        read_index:
          type: integer
          maximum: 10000
          minimum: 0
        date:
          type: string
          format: date
        changed_at:
          type: string
          format: date-time
      required:
      - changed_at
      - date
      - member_id
      - read_index
      - status
    SyncPage:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        cursor:
          type: string
        has_more:
          type: boolean
        is_reset:
          type: boolean
        rows:
          $ref: '#/components/schemas/SyncRows'
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
      required:
      - cursor
      - has_more
      - is_reset
      - member_id
      - rows
      - tombstones
    SyncRows:
      type: object
      properties:
        families:
          type: array
          items:
            $ref: '#/components/schemas/Family'
        members:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        books:
          type: array
          items:
            $ref: '#/components/schemas/Book'
        epub_files:
          type: array
          items:
            $ref: '#/components/schemas/EpubFile'
        audio_tracks:
          type: array
          items:
            $ref: '#/components/schemas/AudioTrack'
        reading_states:
          type: array
          items:
            $ref: '#/components/schemas/ReadingState'
        book_completions:
          type: array
          items:
            $ref: '#/components/schemas/BookCompletion'
        reading_logs:
          type: array
          items:
            $ref: '#/components/schemas/ReadingLog'
        reviews:
          type: array
          items:
            $ref: '#/components/schemas/Review'
        excerpts:
          type: array
          items:
            $ref: '#/components/schemas/Excerpt'
        vocab_words:
          type: array
          items:
            $ref: '#/components/schemas/VocabWord'
        word_reviews:
          type: array
          items:
            $ref: '#/components/schemas/WordReview'
      required:
      - audio_tracks
      - book_completions
      - books
      - epub_files
      - excerpts
      - families
      - members
      - reading_logs
      - reading_states
      - reviews
      - vocab_words
      - word_reviews
    TableName:
      enum:
      - families
      - members
      - books
      - epub_files
      - audio_tracks
      - reading_states
      - book_completions
      - reading_logs
      - reviews
      - excerpts
      - vocab_words
      - word_reviews
      type: string
    Tombstone:
      type: object
      properties:
        table:
          $ref: '#/components/schemas/TableName'
        id:
          type: string
      required:
      - id
      - table
    TrackKind:
      enum:
      - audio
      - narration
      type: string
    TrackOrderRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        track_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
      required:
      - member_id
      - track_ids
    TrackUpdateRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 300
        kind:
          $ref: '#/components/schemas/TrackKind'
      required:
      - member_id
    UploadProgress:
      type: object
      properties:
        received_bytes:
          type: integer
        is_complete:
          type: boolean
      required:
      - is_complete
      - received_bytes
    VocabWord:
      type: object
      properties:
        id:
          type: string
        member_id:
          type: string
          format: uuid
        book_id:
          type: string
          format: uuid
        book_title:
          type: string
        headword:
          type: string
        lang:
          $ref: '#/components/schemas/WordLanguage'
        readings:
          type: array
          items:
            $ref: '#/components/schemas/WordReading'
        chosen_reading_index:
          type: integer
          nullable: true
        definition:
          type: string
        is_definition_pending:
          type: boolean
        context:
          type: string
        epub_cfi:
          type: string
          nullable: true
        epub_file_id:
          type: string
          format: uuid
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - book_id
      - book_title
      - chosen_reading_index
      - context
      - created_at
      - definition
      - epub_cfi
      - epub_file_id
      - headword
      - id
      - is_definition_pending
      - lang
      - member_id
      - readings
    WordLanguage:
      enum:
      - zh
      - en
      - other
      type: string
    WordReading:
      type: object
      properties:
        pinyin:
          type: string
          maxLength: 300
        tone:
          type: integer
          maximum: 5
          minimum: 1
        syllables:
          type: array
          items:
            $ref: '#/components/schemas/WordSyllable'
          maxItems: 100
        definitions:
          type: array
          items:
            type: string
            maxLength: 2000
          maxItems: 100
      required:
      - definitions
      - pinyin
      - syllables
      - tone
    WordReview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        word_id:
          type: string
        member_id:
          type: string
          format: uuid
        result:
          $ref: '#/components/schemas/WordReviewResult'
        reviewed_at:
          type: string
          format: date-time
      required:
      - id
      - member_id
      - result
      - reviewed_at
      - word_id
    WordReviewRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        member_id:
          type: string
          format: uuid
        word_id:
          type: string
          maxLength: 174
        result:
          $ref: '#/components/schemas/WordReviewResult'
        reviewed_at:
          type: string
          format: date-time
      required:
      - id
      - member_id
      - result
      - reviewed_at
      - word_id
    WordReviewResult:
      enum:
      - known
      - again
      type: string
    WordSaveRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        book_id:
          type: string
          format: uuid
        headword:
          type: string
          maxLength: 100
        book_title:
          type: string
          maxLength: 300
        lang:
          $ref: '#/components/schemas/WordLanguage'
        readings:
          type: array
          items:
            $ref: '#/components/schemas/WordReading'
          maxItems: 20
        chosen_reading_index:
          type: integer
          minimum: 0
          nullable: true
        definition:
          type: string
          maxLength: 10000
        is_definition_pending:
          type: boolean
        context:
          type: string
          maxLength: 2000
        epub_cfi:
          type: string
          nullable: true
          maxLength: 2000
        epub_file_id:
          type: string
          format: uuid
          nullable: true
        changed_at:
          type: string
          format: date-time
      required:
      - book_id
      - book_title
      - changed_at
      - chosen_reading_index
      - context
      - definition
      - epub_cfi
      - epub_file_id
      - headword
      - is_definition_pending
      - lang
      - member_id
      - readings
    WordSyllable:
      type: object
      properties:
        pinyin:
          type: string
          maxLength: 300
        tone:
          type: integer
          maximum: 5
          minimum: 1
      required:
      - pinyin
      - tone
    WordUpdateRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        book_id:
          type: string
          format: uuid
        headword:
          type: string
          maxLength: 100
        lang:
          $ref: '#/components/schemas/WordLanguage'
        readings:
          type: array
          items:
            $ref: '#/components/schemas/WordReading'
          maxItems: 20
        chosen_reading_index:
          type: integer
          minimum: 0
          nullable: true
        definition:
          type: string
          maxLength: 10000
      required:
      - book_id
      - headword
      - member_id
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    signedUrl:
      type: apiKey
      in: query
      name: signature
