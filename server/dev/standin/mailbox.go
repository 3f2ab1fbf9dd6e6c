package standin

import (
	"context"
	"slices"

	"arrivo/internal/mail"
)

// Mailbox is a mail.Sender that keeps messages in memory.
type Mailbox struct{ recorder[mail.Message] }

// Send implements mail.Sender.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error { return m.record(message) }

// ListSentTo returns the messages for one address, oldest first.
func (m *Mailbox) ListSentTo(address string) []mail.Message {
	return slices.DeleteFunc(m.ListSent(), func(message mail.Message) bool { return message.To != address })
}
