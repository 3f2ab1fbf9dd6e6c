package main

import (
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"slices"
	"strings"
)

// parseFlags parses args, which must set every flag in requiredNames and hold no positional argument.
// For --help it prints the flags and returns flag.ErrHelp.
func parseFlags(flags *flag.FlagSet, args []string, requiredNames ...string) error {
	flags.SetOutput(io.Discard) // main prints the error, once.
	if err := flags.Parse(args); err != nil {
		if errors.Is(err, flag.ErrHelp) {
			flags.SetOutput(os.Stdout)
			flags.Usage()
		}
		return err
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("unexpected argument %q; quote a value that contains spaces", flags.Arg(0))
	}
	missingNames := slices.Clone(requiredNames)
	flags.Visit(func(set *flag.Flag) {
		missingNames = slices.DeleteFunc(missingNames, func(name string) bool { return name == set.Name })
	})
	if len(missingNames) > 0 {
		return fmt.Errorf("%s requires --%s", flags.Name(), strings.Join(missingNames, ", --"))
	}
	return nil
}
