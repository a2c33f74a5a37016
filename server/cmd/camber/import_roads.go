package main

import (
	"context"
	"errors"
)

func runImportRoads(context.Context, []string) error {
	return errors.ErrUnsupported
}
