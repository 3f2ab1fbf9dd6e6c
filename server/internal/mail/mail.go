// Package mail composes and sends Arrivo's emails.
package mail

import "context"

// Message is one email to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Sender delivers messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
