package invitation

import "arrivo/internal/api"

// texts holds the wording of the invitation email and page in one language. Each comment lists the format arguments.
type texts struct {
	Title             string // organization name
	InvitedByMember   string // inviter name, organization name
	InvitedByOperator string // organization name
	Purpose           string
	Accept            string
	Footnote          string // lifetime in days
	SignInHint        string
	OpenApp           string
	InstallHint       string
	InvalidTitle      string
	InvalidHint       string
}

var textsByLanguage = map[api.Language]texts{
	api.LanguageEn: {
		Title:             "Join %s on Arrivo",
		InvitedByMember:   "%s has invited you to keep your hours at %s with Arrivo.",
		InvitedByOperator: "You are invited to set up %s on Arrivo.",
		Purpose:           "Arrivo clocks you in when you get to work and out when you leave. Open this email on your phone to get started.",
		Accept:            "Accept invitation",
		Footnote:          "This invitation lasts %d days. If you weren’t expecting it, you can ignore this email.",
		SignInHint:        "Open the app and sign in as",
		OpenApp:           "Open Arrivo",
		InstallHint:       "Nothing happened? Install Arrivo on your phone, open it and type this email address.",
		InvalidTitle:      "This invitation is no longer active",
		InvalidHint:       "Look for a newer invitation in your inbox, or ask your manager to send one.",
	},
	api.LanguageEs: {
		Title:             "Únete a %s en Arrivo",
		InvitedByMember:   "%s te invitó a registrar tus horas en %s con Arrivo.",
		InvitedByOperator: "Te invitamos a configurar %s en Arrivo.",
		Purpose:           "Arrivo marca tu entrada cuando llegas al trabajo y tu salida cuando te vas. Abre este correo en tu teléfono para empezar.",
		Accept:            "Aceptar invitación",
		Footnote:          "Esta invitación dura %d días. Si no la esperabas, puedes ignorar este correo.",
		SignInHint:        "Abre la app e inicia sesión como",
		OpenApp:           "Abrir Arrivo",
		InstallHint:       "¿No pasó nada? Instala Arrivo en tu teléfono, ábrela y escribe este correo.",
		InvalidTitle:      "Esta invitación ya no está activa",
		InvalidHint:       "Busca una invitación más reciente en tu correo o pide a tu encargado que te envíe otra.",
	},
}
