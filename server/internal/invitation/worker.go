package invitation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/jobs"
	"arrivo/internal/mail"
)

// RegisterJobs adds the worker that emails invitations.
func RegisterJobs(registry *jobs.Registry, env *app.Environment) {
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, job *river.Job[sendEmailArgs]) error {
		return sendEmail(ctx, env, job.Args.InvitationID)
	}))
}

// sendEmailArgs holds no address, so that the job table keeps none after an account is deleted.
type sendEmailArgs struct {
	InvitationID uuid.UUID `json:"invitationId"`
}

func (sendEmailArgs) Kind() string { return "send_invitation_email" }

// InsertOpts lowers the priority, so that an import of thousands of members does not delay other jobs.
func (sendEmailArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Priority: river.PriorityDefault + 1}
}

// sendEmail sends nothing for an invitation that was replaced, revoked or accepted while its job was queued.
func sendEmail(ctx context.Context, env *app.Environment, invitationID uuid.UUID) error {
	details, err := db.New(env.Pool).GetInvitationDetails(ctx, db.GetInvitationDetailsParams{ID: invitationID, Now: env.Now()})
	if err != nil {
		return fmt.Errorf("read invitation %s: %w", invitationID, err)
	}
	if !details.IsPending {
		return nil
	}
	message, err := composeEmail(details, env.PublicURL+"/invite/"+invitationID.String())
	if err != nil {
		return err
	}
	return env.Mail.Send(ctx, message)
}

func composeEmail(details db.GetInvitationDetailsRow, pageURL string) (mail.Message, error) {
	wording := textsByLanguage[api.Language(details.Language)]
	title := fmt.Sprintf(wording.Title, details.OrganizationName)
	introduction := fmt.Sprintf(wording.InvitedByOperator, details.OrganizationName)
	if details.InviterName != "" {
		introduction = fmt.Sprintf(wording.InvitedByMember, details.InviterName, details.OrganizationName)
	}
	return mail.Compose(*details.Email, mail.Content{
		Language:    details.Language,
		Subject:     title,
		Heading:     title,
		Paragraphs:  []string{introduction, wording.Purpose},
		ActionLabel: wording.Accept,
		ActionURL:   pageURL,
		Footnote:    fmt.Sprintf(wording.Footnote, lifetimeDays),
	})
}
