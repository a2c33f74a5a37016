// Package app builds the server from its services and runs it.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/errgroup"

	"camber/server/internal/account"
	"camber/server/internal/billing"
	"camber/server/internal/broadcast"
	"camber/server/internal/config"
	"camber/server/internal/database"
	"camber/server/internal/drivesession"
	"camber/server/internal/event"
	"camber/server/internal/feature"
	"camber/server/internal/garage"
	"camber/server/internal/group"
	"camber/server/internal/httpapi"
	"camber/server/internal/inbox"
	"camber/server/internal/job"
	"camber/server/internal/leaderboard"
	"camber/server/internal/livedrive"
	"camber/server/internal/mail"
	"camber/server/internal/media"
	"camber/server/internal/moderation"
	"camber/server/internal/profile"
	"camber/server/internal/ratelimit"
	"camber/server/internal/roadgraph"
	"camber/server/internal/route"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 32 << 10
)

// Options holds what differs between the production, development and test servers.
type Options struct {
	Config     config.Server
	DB         *database.DB
	Clock      clockwork.Clock
	Logger     *slog.Logger
	MailSender mail.Sender
	// RoadGraph is nil on a server without road data.
	RoadGraph *roadgraph.Graph
	// PurchaseVerifier is nil on a server that refuses every receipt.
	PurchaseVerifier    billing.PurchaseVerifier
	PasswordHashCost    int
	RateLimitMultiplier int
}

// App is the HTTP handler and the background jobs of one server.
type App struct {
	Handler http.Handler
	Jobs    *job.Scheduler
	// CloseSockets closes the live connections, which http.Server does not track.
	CloseSockets func()
	logger       *slog.Logger
}

// New builds every service.
func New(options Options) (*App, error) {
	mediaStore, err := media.NewStore(options.Config.MediaDirectory, options.DB, options.Clock)
	if err != nil {
		return nil, err
	}
	dependencies := feature.Dependencies{
		Config:      options.Config,
		DB:          options.DB,
		Clock:       options.Clock,
		Logger:      options.Logger,
		Jobs:        &job.Scheduler{},
		Changes:     &broadcast.ChangeFeed{},
		Media:       mediaStore,
		RateLimiter: ratelimit.NewLimiter(options.Clock, options.RateLimitMultiplier),
	}
	liveDrives := livedrive.NewService(dependencies)
	handler, err := httpapi.NewHandler(dependencies, httpapi.Services{
		Accounts:      account.NewService(dependencies, options.PasswordHashCost),
		Billing:       billing.NewService(dependencies, options.PurchaseVerifier),
		DriveSessions: drivesession.NewService(dependencies),
		Events:        event.NewService(dependencies),
		Garage:        garage.NewService(dependencies),
		Groups:        group.NewService(dependencies),
		Inbox:         inbox.NewService(dependencies),
		Leaderboards:  leaderboard.NewService(dependencies),
		LiveDrives:    liveDrives,
		Moderation:    moderation.NewService(dependencies),
		Profiles:      profile.NewService(dependencies),
		Routes:        route.NewService(dependencies, options.RoadGraph),
	})
	if err != nil {
		return nil, err
	}
	dispatcher := mail.Dispatcher{DB: options.DB, Sender: options.MailSender, Clock: options.Clock, Logger: options.Logger}
	dependencies.Jobs.Register("deliver mail", mail.DeliveryInterval, dispatcher.DeliverDueMails)
	dependencies.Jobs.Register("delete unreferenced photos", media.CleanupInterval, mediaStore.DeleteUnreferencedPhotos)
	dependencies.Jobs.Register("delete full rate limit buckets", ratelimit.CleanupInterval, dependencies.RateLimiter.DeleteFullBuckets)
	return &App{Handler: handler, Jobs: dependencies.Jobs, CloseSockets: liveDrives.CloseConnections, logger: options.Logger}, nil
}

// Serve handles requests on listenAddress and runs the jobs. When ctx is cancelled it waits for requests in progress.
func (a *App) Serve(ctx context.Context, listenAddress string) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", listenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDR: %w", err)
	}
	a.logger.InfoContext(ctx, "listening", "listenAddress", listener.Addr().String())
	server := &http.Server{Handler: a.Handler, ReadHeaderTimeout: readHeaderTimeout, IdleTimeout: idleTimeout, MaxHeaderBytes: maxHeaderBytes}
	server.RegisterOnShutdown(a.CloseSockets)

	tasks, ctx := errgroup.WithContext(ctx)
	tasks.Go(func() error {
		a.Jobs.Run(ctx, a.logger)
		return nil
	})
	tasks.Go(func() error {
		if err := server.Serve(listener); ctx.Err() == nil {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	tasks.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	return tasks.Wait()
}
