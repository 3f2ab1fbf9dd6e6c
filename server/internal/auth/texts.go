package auth

import (
	"fmt"

	"arrivo/internal/api"
	"arrivo/internal/mail"
)

// codeEmailTexts names no organization, because one email may belong to several. Instruction takes the lifetime in minutes.
type codeEmailTexts struct {
	Subject     string
	Instruction string
	Footnote    string
}

var textsByLanguage = map[api.Language]codeEmailTexts{
	api.LanguageEn: {
		Subject:     "Your Arrivo sign-in code",
		Instruction: "Enter this code in the app. It works once, for the next %d minutes.",
		Footnote:    "Never share this code, not even with your manager. If you didn’t ask for it, you can ignore this email.",
	},
	api.LanguageEs: {
		Subject:     "Tu código de acceso a Arrivo",
		Instruction: "Escribe este código en la app. Sirve una sola vez, durante los próximos %d minutos.",
		Footnote:    "No compartas este código con nadie, ni siquiera con tu encargado. Si no lo pediste, puedes ignorar este correo.",
	},
}

func composeCodeEmail(email, code string, language api.Language) (mail.Message, error) {
	wording := textsByLanguage[language]
	return mail.Compose(email, mail.Content{
		Language:   string(language),
		Subject:    wording.Subject,
		Heading:    wording.Subject,
		Paragraphs: []string{fmt.Sprintf(wording.Instruction, int(codeLifetime.Minutes()))},
		Code:       code,
		Footnote:   wording.Footnote,
	})
}
