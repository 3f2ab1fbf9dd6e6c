package siterequest

import "arrivo/internal/app"

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }
