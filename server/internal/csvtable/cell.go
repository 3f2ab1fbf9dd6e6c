package csvtable

import (
	"regexp"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var (
	numberPattern    = regexp.MustCompile(`^[+-]?(\d+\.?\d*|\.\d+)([eE][+-]?\d{1,2})?$`)
	numberNormalizer = strings.NewReplacer(",", ".", "\u2212", "-")
	// formulaTextPattern matches ="007", which some exports write to keep leading zeros.
	formulaTextPattern = regexp.MustCompile(`^="([^"]*)"$`)
)

// FoldText returns only the letters and digits of text, in lower case and without accents.
func FoldText(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFD.String(text))
}

// ParseNumber accepts a decimal point or a decimal comma. It accepts no digit grouping.
func ParseNumber(cell string) (value float64, ok bool) {
	cell = numberNormalizer.Replace(cell)
	if !numberPattern.MatchString(cell) {
		return 0, false
	}
	value, err := strconv.ParseFloat(cell, 64)
	return value, err == nil
}

// trimCell removes surrounding spaces and zero-width characters, and composes accents.
func trimCell(cell string) string {
	cell = strings.TrimFunc(cell, func(character rune) bool { return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character) })
	if strings.HasPrefix(cell, "=") {
		cell = formulaTextPattern.ReplaceAllString(cell, "$1")
	}
	return norm.NFC.String(cell)
}
