// Package calendar provides dates without a time zone and their conversion to and from instants.
package calendar

import (
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

// The years that ParseDate accepts.
const (
	MinYear = 1970
	MaxYear = 2199
)

const secondsPerDay = 24 * 60 * 60

// Date is a day of the Gregorian calendar. It is comparable with == and usable as a map key.
type Date struct {
	daysSinceEpoch int
}

// NewDate returns the given day. It normalizes out-of-range months and days as time.Date does.
func NewDate(year int, month time.Month, day int) Date {
	return Date{int(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)}
}

// GetDate returns the date of instant in location.
func GetDate(instant time.Time, location *time.Location) Date {
	return NewDate(instant.In(location).Date())
}

// ParseDate parses YYYY-MM-DD and refuses years outside MinYear to MaxYear.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return Date{}, fmt.Errorf("date must be YYYY-MM-DD, got %q", text)
	}
	if parsed.Year() < MinYear || parsed.Year() > MaxYear {
		return Date{}, fmt.Errorf("year must be between %d and %d, got %q", MinYear, MaxYear, text)
	}
	return NewDate(parsed.Date()), nil
}

// MustParseDate is ParseDate for literals. It panics on an invalid date.
func MustParseDate(text string) Date {
	date, err := ParseDate(text)
	if err != nil {
		panic(err)
	}
	return date
}

// UTC returns midnight of the date in UTC, for access to its year, month and day.
func (d Date) UTC() time.Time { return time.Unix(int64(d.daysSinceEpoch)*secondsPerDay, 0).UTC() }

// Weekday returns the day of the week.
func (d Date) Weekday() time.Weekday { return d.UTC().Weekday() }

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date { return Date{d.daysSinceEpoch + dayCount} }

// Sub returns the number of days from other to d.
func (d Date) Sub(other Date) int { return d.daysSinceEpoch - other.daysSinceEpoch }

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool { return d.daysSinceEpoch < other.daysSinceEpoch }

// After reports whether d is later than other.
func (d Date) After(other Date) bool { return d.daysSinceEpoch > other.daysSinceEpoch }

func (d Date) String() string { return d.UTC().Format(time.DateOnly) }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) error { return d.Bind(string(text)) }

// Bind implements oapi-codegen's runtime.Binder for query parameters.
func (d *Date) Bind(text string) (err error) {
	*d, err = ParseDate(text)
	return err
}

// DateValue implements pgtype.DateValuer.
func (d Date) DateValue() (pgtype.Date, error) { return pgtype.Date{Time: d.UTC(), Valid: true}, nil }

// ScanDate implements pgtype.DateScanner.
func (d *Date) ScanDate(value pgtype.Date) error {
	if !value.Valid {
		return fmt.Errorf("cannot scan NULL into %T", d)
	}
	*d = NewDate(value.Time.Date())
	return nil
}
