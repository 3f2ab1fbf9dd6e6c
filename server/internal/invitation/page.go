package invitation

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	"html/template"
	"net/url"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
)

//go:embed page.html
var pageSource string

var pageTemplate = template.Must(template.New("page").Parse(pageSource))

// pageContent fills page.html. Email and AppURL are empty for an invitation that is no longer valid.
type pageContent struct {
	Language api.Language
	Texts    texts
	Title    string
	Email    string
	// AppURL is a template.URL because html/template rejects custom schemes in a plain string.
	AppURL template.URL
}

func loadPageContent(ctx context.Context, env *app.Environment, invitationID uuid.UUID) (pageContent, error) {
	details, err := db.New(env.Pool).GetInvitationDetails(ctx, db.GetInvitationDetailsParams{ID: invitationID, Now: env.Now()})
	if errors.Is(err, pgx.ErrNoRows) {
		return newInvalidPageContent(api.LanguageEn), nil
	}
	if err != nil {
		return pageContent{}, fmt.Errorf("read invitation %s: %w", invitationID, err)
	}
	language := api.Language(details.Language)
	if !details.IsPending && !details.IsAccepted {
		return newInvalidPageContent(language), nil
	}
	wording := textsByLanguage[language]
	return pageContent{
		Language: language,
		Texts:    wording,
		Title:    fmt.Sprintf(wording.Title, details.OrganizationName),
		Email:    *details.Email,
		AppURL:   template.URL("arrivo://sign-in?email=" + url.QueryEscape(*details.Email)),
	}, nil
}

func newInvalidPageContent(language api.Language) pageContent {
	wording := textsByLanguage[language]
	return pageContent{Language: language, Texts: wording, Title: wording.InvalidTitle}
}
