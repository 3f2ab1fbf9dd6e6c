package overtime

// Split is a number of minutes by pay type. In a difference between two splits, a pay type may be negative.
type Split struct {
	RegularMinutes    int
	OvertimeMinutes   int
	DoubleTimeMinutes int
}

// Add returns s + other.
func (s Split) Add(other Split) Split {
	return Split{
		RegularMinutes:    s.RegularMinutes + other.RegularMinutes,
		OvertimeMinutes:   s.OvertimeMinutes + other.OvertimeMinutes,
		DoubleTimeMinutes: s.DoubleTimeMinutes + other.DoubleTimeMinutes,
	}
}

// Sub returns s - other.
func (s Split) Sub(other Split) Split {
	return Split{
		RegularMinutes:    s.RegularMinutes - other.RegularMinutes,
		OvertimeMinutes:   s.OvertimeMinutes - other.OvertimeMinutes,
		DoubleTimeMinutes: s.DoubleTimeMinutes - other.DoubleTimeMinutes,
	}
}

// SumMinutes returns the minutes of all pay types.
func (s Split) SumMinutes() int { return s.RegularMinutes + s.OvertimeMinutes + s.DoubleTimeMinutes }

// IsZero reports whether every pay type is zero.
func (s Split) IsZero() bool { return s == Split{} }
