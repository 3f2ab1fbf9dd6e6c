// Command arrivo is the production server and its operator commands.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"maps"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"
)

var commands = map[string]func(ctx context.Context, args []string) error{
	"migrate":             runMigrate,
	"serve":               runServe,
	"create-organization": runCreateOrganization,
	"restore-admin":       runRestoreAdmin,
}

func main() {
	if err := runCommand(os.Args[1:]); err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintln(os.Stderr, "arrivo:", err)
		os.Exit(1)
	}
}

func runCommand(args []string) error {
	if len(args) == 0 || commands[args[0]] == nil {
		return fmt.Errorf("usage: arrivo %s", strings.Join(slices.Sorted(maps.Keys(commands)), " | "))
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	return commands[args[0]](ctx, args[1:])
}
