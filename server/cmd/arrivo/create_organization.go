package main

import (
	"context"
	"errors"
)

func runCreateOrganization(context.Context, []string) error {
	return errors.ErrUnsupported
}
