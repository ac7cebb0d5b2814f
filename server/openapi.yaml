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
          format: email
        display_name:
          type: string
        member_id:
          type: string
          format: uuid
          nullable: true
      required:
      - display_name
      - email
      - id
      - member_id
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
        added_by_id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
      required:
      - added_by_id
      - authors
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
      - not_found
      - method_not_allowed
      - already_in_family
      - ownership_not_transferred
      - family_has_members
      - request_too_large
      - validation_failed
      - throttled
      - server_error
      type: string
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
      - future_date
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
        is_active:
          type: boolean
        interests:
          type: array
          items:
            type: string
        joined_at:
          type: string
          format: date-time
      required:
      - display_name
      - id
      - interests
      - is_active
      - is_guardian
      - joined_at
      - role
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
    OwnerChangeRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
      required:
      - member_id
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
        created_at:
          type: string
          format: date-time
      required:
      - book_id
      - created_at
      - date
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
      required:
      - book_id
      - finished_at
      - id
      - last_read_on
      - member_id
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
    SignInRequest:
      type: object
      properties:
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
      required:
      - book_completions
      - books
      - families
      - members
      - reading_logs
      - reading_states
    TableName:
      enum:
      - families
      - members
      - books
      - reading_states
      - book_completions
      - reading_logs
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
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
