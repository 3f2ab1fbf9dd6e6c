package notification

import (
	"fmt"
	"strings"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/mail"
)

// renderText omits the subject's note, because a push notification can be read on a locked phone.
func renderText(language api.Language, kind api.NotificationKind, subject api.NotificationSubject) noticeText {
	texts := catalogs[language]
	actorName, siteName := texts.unknownActor, ""
	if subject.ActorName != nil {
		actorName = *subject.ActorName
	}
	if subject.SiteName != nil {
		siteName = *subject.SiteName
	}
	replacer := strings.NewReplacer("{actor}", actorName, "{site}", siteName, "{dates}", texts.formatDates(subject))
	template := texts.notices[getTextKey(kind, subject)]
	return noticeText{Title: template.Title, Body: replacer.Replace(template.Body)}
}

func renderMail(language api.Language, item api.Notification, organizationName string) mail.Content {
	texts, text := catalogs[language], renderText(language, item.Kind, item.Subject)
	paragraphs := []string{text.Body}
	if item.Subject.Note != nil {
		paragraphs = append(paragraphs, fmt.Sprintf(texts.noteFormat, *item.Subject.Note))
	}
	return mail.Content{
		Language:   string(language),
		Subject:    text.Title,
		Heading:    text.Title,
		Paragraphs: paragraphs,
		Footnote:   fmt.Sprintf(texts.mailFootnote, organizationName),
	}
}

// getTextKey returns the kind followed by the subject's values that select a variant of its text.
func getTextKey(kind api.NotificationKind, subject api.NotificationSubject) string {
	switch {
	case kind == api.NotificationKindRequestSubmitted && subject.RequestKind != nil:
		return fmt.Sprintf("%s.%s", kind, *subject.RequestKind)
	case kind == api.NotificationKindRequestDecided && subject.RequestKind != nil && subject.Decision != nil:
		return fmt.Sprintf("%s.%s.%s", kind, *subject.RequestKind, *subject.Decision)
	case kind == api.NotificationKindTimeOffChanged && subject.IsCancelled != nil && *subject.IsCancelled:
		return fmt.Sprintf("%s.cancelled", kind)
	default:
		return string(kind)
	}
}

func (c catalog) formatDates(subject api.NotificationSubject) string {
	switch {
	case subject.Date != nil:
		return c.formatDate(*subject.Date)
	case subject.PeriodStart == nil || subject.PeriodEnd == nil:
		return ""
	case *subject.PeriodStart == *subject.PeriodEnd:
		return c.formatDate(*subject.PeriodStart)
	default:
		return fmt.Sprintf(c.rangeFormat, c.formatDate(*subject.PeriodStart), c.formatDate(*subject.PeriodEnd))
	}
}

func (c catalog) formatDate(date calendar.Date) string {
	_, month, day := date.UTC().Date()
	return fmt.Sprintf(c.dateFormat, c.monthNames[month-1], day)
}
