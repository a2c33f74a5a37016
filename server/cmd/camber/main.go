// Command camber is the production server and its administration commands.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"
)

const usage = `Usage: camber <command> [arguments]

Commands:
  serve          apply pending migrations and serve the API
  migrate        apply pending migrations
  import-roads   build the road graph file from an OpenStreetMap extract
  grant-pro      give an account Pro, or revoke it
  delete-user    delete an account with its rows and photos
`

var commands = map[string]func(ctx context.Context, arguments []string) error{
	"serve":        runServe,
	"migrate":      runMigrate,
	"import-roads": runImportRoads,
	"grant-pro":    runGrantPro,
	"delete-user":  runDeleteUser,
}

func main() {
	if len(os.Args) < 2 || commands[os.Args[1]] == nil {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := commands[os.Args[1]](ctx, os.Args[2:])
	stop()
	if err != nil {
		fmt.Fprintf(os.Stderr, "camber %s: %v\n", os.Args[1], err)
		os.Exit(1)
	}
}
