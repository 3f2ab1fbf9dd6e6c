version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/*/*.sql
    gen:
      go:
        package: db
        out: internal/db
        sql_package: pgx/v5
        emit_pointers_for_null_types: true
        emit_empty_slices: true
        # Lets a use case queue several different queries in one pgx.Batch.
        emit_exported_queries: true
        # Lets a query take many rows as one JSON parameter, through json_populate_recordset.
        emit_json_tags: true
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - { db_type: uuid, nullable: true, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: date, go_type: arrivo/internal/calendar.Date }
          - { db_type: date, nullable: true, go_type: { import: arrivo/internal/calendar, type: Date, pointer: true } }
          - { db_type: pg_catalog.int4, go_type: { type: int } }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: integer, go_type: { type: int } }
          - { column: organizations.pay_period_calendar, go_type: arrivo/internal/payperiod.Calendar }
          - { column: time_entries.breaks, go_type: { import: arrivo/internal/worktime, type: Break, slice: true } }
