package server

import (
	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/approval"
	"arrivo/internal/auth"
	"arrivo/internal/correction"
	"arrivo/internal/csvimport"
	"arrivo/internal/health"
	"arrivo/internal/invitation"
	"arrivo/internal/jobs"
	"arrivo/internal/member"
	"arrivo/internal/notification"
	"arrivo/internal/onsite"
	"arrivo/internal/organization"
	"arrivo/internal/payroll"
	"arrivo/internal/privacy"
	"arrivo/internal/punch"
	"arrivo/internal/schedule"
	"arrivo/internal/shiftstate"
	"arrivo/internal/site"
	"arrivo/internal/siterequest"
	"arrivo/internal/timeentry"
	"arrivo/internal/timeoff"
	"arrivo/internal/timesheet"
)

// The aliases give the embedded handlers distinct field names.
type (
	approvalHandler     = approval.Handler
	authHandler         = auth.Handler
	correctionHandler   = correction.Handler
	csvimportHandler    = csvimport.Handler
	healthHandler       = health.Handler
	invitationHandler   = invitation.Handler
	memberHandler       = member.Handler
	notificationHandler = notification.Handler
	onsiteHandler       = onsite.Handler
	organizationHandler = organization.Handler
	payrollHandler      = payroll.Handler
	privacyHandler      = privacy.Handler
	punchHandler        = punch.Handler
	scheduleHandler     = schedule.Handler
	shiftstateHandler   = shiftstate.Handler
	siteHandler         = site.Handler
	siterequestHandler  = siterequest.Handler
	timeentryHandler    = timeentry.Handler
	timeoffHandler      = timeoff.Handler
	timesheetHandler    = timesheet.Handler
)

// featureHandlers implements the one strict interface with the handlers of all features.
type featureHandlers struct {
	approvalHandler
	authHandler
	correctionHandler
	csvimportHandler
	healthHandler
	invitationHandler
	memberHandler
	notificationHandler
	onsiteHandler
	organizationHandler
	payrollHandler
	privacyHandler
	punchHandler
	scheduleHandler
	shiftstateHandler
	siteHandler
	siterequestHandler
	timeentryHandler
	timeoffHandler
	timesheetHandler
}

func newFeatureHandlers(env *app.Environment) api.StrictServerInterface {
	return featureHandlers{
		approvalHandler:     approvalHandler{Env: env},
		authHandler:         authHandler{Env: env},
		correctionHandler:   correctionHandler{Env: env},
		csvimportHandler:    csvimportHandler{Env: env},
		healthHandler:       healthHandler{Env: env},
		invitationHandler:   invitationHandler{Env: env},
		memberHandler:       memberHandler{Env: env},
		notificationHandler: notificationHandler{Env: env},
		onsiteHandler:       onsiteHandler{Env: env},
		organizationHandler: organizationHandler{Env: env},
		payrollHandler:      payrollHandler{Env: env},
		privacyHandler:      privacyHandler{Env: env},
		punchHandler:        punchHandler{Service: punch.NewService(env)},
		scheduleHandler:     scheduleHandler{Env: env},
		shiftstateHandler:   shiftstateHandler{Env: env},
		siteHandler:         siteHandler{Env: env},
		siterequestHandler:  siterequestHandler{Env: env},
		timeentryHandler:    timeentryHandler{Env: env},
		timeoffHandler:      timeoffHandler{Env: env},
		timesheetHandler:    timesheetHandler{Env: env},
	}
}

func registerFeatureJobs(registry *jobs.Registry, env *app.Environment) {
	auth.RegisterJobs(registry, env)
	invitation.RegisterJobs(registry, env)
	notification.RegisterJobs(registry, env)
	privacy.RegisterJobs(registry, env)
	timesheet.RegisterJobs(registry, env)
}
