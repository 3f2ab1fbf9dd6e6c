package notification

import "arrivo/internal/api"

// noticeText is a title and a body. In a catalog they may hold the placeholders {actor}, {dates} and {site}.
type noticeText struct {
	Title string
	Body  string
}

// catalog holds the texts of one language.
type catalog struct {
	// notices is keyed by getTextKey.
	notices      map[string]noticeText
	monthNames   [12]string
	dateFormat   string
	rangeFormat  string
	noteFormat   string
	unknownActor string
	mailFootnote string
}

var catalogs = map[api.Language]catalog{
	api.LanguageEn: {
		notices: map[string]noticeText{
			"reconfirm":                         {"Confirm your hours again", "Your hours for {dates} changed after you confirmed them. Check them in Arrivo and confirm again."},
			"confirmReminder":                   {"Time to confirm your hours", "Check your hours for {dates} and confirm them for payroll."},
			"requestSubmitted.correction":       {"New correction to review", "{actor} asked to correct a shift."},
			"requestSubmitted.timeOff":          {"New time off to review", "{actor} asked for time off: {dates}."},
			"requestSubmitted.site":             {"New site to review", "{actor} asked to add {site}."},
			"requestDecided.correction.approve": {"Correction approved", "{actor} approved your correction for {dates}."},
			"requestDecided.correction.reject":  {"Correction rejected", "{actor} rejected your correction for {dates}."},
			"requestDecided.timeOff.approve":    {"Time off approved", "{actor} approved your time off: {dates}."},
			"requestDecided.timeOff.reject":     {"Time off rejected", "{actor} rejected your time off: {dates}."},
			"requestDecided.site.approve":       {"Site approved", "{actor} approved {site}. You can clock in there now."},
			"requestDecided.site.reject":        {"Site rejected", "{actor} rejected your request to add {site}."},
			"entryChanged":                      {"Your hours changed", "{actor} changed your hours for {dates}."},
			"timeOffChanged":                    {"Time off shortened", "{actor} shortened your time off. It is now {dates}."},
			"timeOffChanged.cancelled":          {"Time off cancelled", "{actor} cancelled your time off: {dates}."},
			"timeOffWithdrawn":                  {"Time off withdrawn", "{actor} no longer takes {dates} off."},
			"scheduleChanged":                   {"Your schedule changed", "Open Arrivo to see your next shifts."},
		},
		monthNames:   [12]string{"Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"},
		dateFormat:   "%[1]s %[2]d",
		rangeFormat:  "%s to %s",
		noteFormat:   "Comment: “%s”",
		unknownActor: "A manager",
		mailFootnote: "You get this email because %s uses Arrivo to track your hours.",
	},
	api.LanguageEs: {
		notices: map[string]noticeText{
			"reconfirm":                         {"Vuelve a confirmar tus horas", "Tus horas del {dates} cambiaron después de que las confirmaras. Revísalas en Arrivo y confírmalas de nuevo."},
			"confirmReminder":                   {"Es hora de confirmar tus horas", "Revisa tus horas del {dates} y confírmalas para la nómina."},
			"requestSubmitted.correction":       {"Nueva corrección por revisar", "{actor} pidió corregir un turno."},
			"requestSubmitted.timeOff":          {"Nueva ausencia por revisar", "{actor} pidió una ausencia: {dates}."},
			"requestSubmitted.site":             {"Nuevo sitio por revisar", "{actor} pidió agregar {site}."},
			"requestDecided.correction.approve": {"Corrección aprobada", "{actor} aprobó tu corrección del {dates}."},
			"requestDecided.correction.reject":  {"Corrección rechazada", "{actor} rechazó tu corrección del {dates}."},
			"requestDecided.timeOff.approve":    {"Ausencia aprobada", "{actor} aprobó tu ausencia: {dates}."},
			"requestDecided.timeOff.reject":     {"Ausencia rechazada", "{actor} rechazó tu ausencia: {dates}."},
			"requestDecided.site.approve":       {"Sitio aprobado", "{actor} aprobó {site}. Ya puedes marcar tu entrada allí."},
			"requestDecided.site.reject":        {"Sitio rechazado", "{actor} rechazó tu solicitud de agregar {site}."},
			"entryChanged":                      {"Tus horas cambiaron", "{actor} cambió tus horas del {dates}."},
			"timeOffChanged":                    {"Ausencia acortada", "{actor} acortó tu ausencia. Nuevas fechas: {dates}."},
			"timeOffChanged.cancelled":          {"Ausencia cancelada", "{actor} canceló tu ausencia: {dates}."},
			"timeOffWithdrawn":                  {"Ausencia retirada", "{actor} retiró su ausencia: {dates}."},
			"scheduleChanged":                   {"Tu horario cambió", "Abre Arrivo para ver tus próximos turnos."},
		},
		monthNames:   [12]string{"ene", "feb", "mar", "abr", "may", "jun", "jul", "ago", "sep", "oct", "nov", "dic"},
		dateFormat:   "%[2]d %[1]s",
		rangeFormat:  "%s al %s",
		noteFormat:   "Comentario: “%s”",
		unknownActor: "Un encargado",
		mailFootnote: "Recibes este correo porque %s usa Arrivo para registrar tus horas.",
	},
}
