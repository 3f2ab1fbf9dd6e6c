package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec copies the bytes of a uuid.UUID. By default pgx uses its database/sql methods, which format and parse text,
// and sends it as text after a failed binary attempt.
type uuidCodec struct{ pgtype.UUIDCodec }

// PlanEncode implements pgtype.Codec.
func (c uuidCodec) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	switch value.(type) {
	case uuid.UUID, *uuid.UUID:
		if format == pgtype.BinaryFormatCode {
			return binaryUUIDPlan{}
		}
	}
	return c.UUIDCodec.PlanEncode(typeMap, oid, format, value)
}

// PlanScan implements pgtype.Codec.
func (c uuidCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return c.UUIDCodec.PlanScan(typeMap, oid, format, target)
}

type binaryUUIDPlan struct{}

// Encode implements pgtype.EncodePlan. A nil result is NULL.
func (binaryUUIDPlan) Encode(value any, buffer []byte) ([]byte, error) {
	if id, isValue := value.(uuid.UUID); isValue {
		return append(buffer, id[:]...), nil
	}
	if id := value.(*uuid.UUID); id != nil {
		return append(buffer, id[:]...), nil
	}
	return nil, nil
}

// Scan implements pgtype.ScanPlan. Like uuid.UUID.Scan, it leaves target unchanged for NULL.
func (binaryUUIDPlan) Scan(source []byte, target any) error {
	if source == nil {
		return nil
	}
	return target.(*uuid.UUID).UnmarshalBinary(source)
}
