package mail

import (
	_ "embed"
	"fmt"
	"html/template"
	"strings"
)

//go:embed layout.html
var layoutSource string

var layout = template.Must(template.New("layout").Parse(layoutSource))

// Content is the plain text of an email. Compose escapes every field.
type Content struct {
	Language   string
	Subject    string
	Heading    string
	Paragraphs []string
	// Code is shown large, below the paragraphs.
	Code string
	// ActionLabel and ActionURL make a button.
	ActionLabel string
	ActionURL   string
	Footnote    string
}

// Compose renders content in the branded layout and as plain text.
func Compose(to string, content Content) (Message, error) {
	var html strings.Builder
	if err := layout.Execute(&html, content); err != nil {
		return Message{}, fmt.Errorf("render email layout: %w", err)
	}
	// A subject may quote a name, and a header must stay on one line.
	subject := strings.Join(strings.Fields(content.Subject), " ")
	return Message{To: to, Subject: subject, Text: renderText(content), HTML: html.String()}, nil
}

func renderText(content Content) string {
	blocks := append([]string{content.Heading}, content.Paragraphs...)
	if content.Code != "" {
		blocks = append(blocks, content.Code)
	}
	if content.ActionURL != "" {
		blocks = append(blocks, content.ActionLabel+": "+content.ActionURL)
	}
	if content.Footnote != "" {
		blocks = append(blocks, content.Footnote)
	}
	return strings.Join(blocks, "\n\n") + "\n"
}
