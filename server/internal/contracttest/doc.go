// Package contracttest holds the tests that walk every operation of api/openapi.yaml: who may call it, which ids it
// accepts, and how it answers bad input. A new operation needs one row in rowsByOperationID.
package contracttest
