package member

import (
	"regexp"
	"strings"

	"arrivo/internal/problem"
)

// maxEmailLength is the longest address that fits in an SMTP path.
const maxEmailLength = 254

// emailPattern accepts a lowercase ASCII dot-atom, followed by a domain of at least two labels.
var emailPattern = regexp.MustCompile("^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*@[a-z0-9-]+(\\.[a-z0-9-]+)+$")

// NormalizeEmail returns the trimmed, lowercase form in which emails are stored and compared, or a 400 for the field "email".
func NormalizeEmail(text string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(text))
	if len(email) > maxEmailLength || !emailPattern.MatchString(email) {
		return "", problem.NewInvalid("email", "invalid_email",
			"email must be an ASCII address such as name@example.com, of at most %d characters", maxEmailLength)
	}
	return email, nil
}
