package main

import (
	"context"
	"errors"
)

func runGrantPro(context.Context, []string) error {
	return errors.ErrUnsupported
}
