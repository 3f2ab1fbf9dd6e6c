package devapi

import (
	"html/template"
	"net/http"
	"slices"
)

const maxListedMessages = 50

var mailboxPage = template.Must(template.New("mailbox").Parse(`<!doctype html>
<meta charset="utf-8"><title>Arrivo mailbox</title>
<body style="max-width: 600px; margin: 24px auto; font: 15px sans-serif">
<h1>Mailbox</h1>
{{range .}}<p><b>To {{.To}}</b>: {{.Subject}}</p>
<iframe srcdoc="{{.HTML}}" style="width: 100%; height: 440px; border: 0"></iframe>
{{else}}<p>No email yet. Request a sign-in code, and reload this page.</p>{{end}}`))

type message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

// listNewestMessages returns the newest messages first.
func (routes *Routes) listNewestMessages() []message {
	messages := []message{}
	for _, sent := range slices.Backward(routes.Mailbox.ListSent()) {
		messages = append(messages, message(sent))
	}
	return messages[:min(len(messages), maxListedMessages)]
}

func (routes *Routes) listMessages(*http.Request) (any, error) {
	return routes.listNewestMessages(), nil
}

func (routes *Routes) serveMailboxPage(w http.ResponseWriter, _ *http.Request) {
	_ = mailboxPage.Execute(w, routes.listNewestMessages()) // It fails only when the client has disconnected.
}
