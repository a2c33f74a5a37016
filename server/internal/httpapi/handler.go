// Package httpapi serves openapi.yaml. Each handler converts types and calls one service method.
package httpapi

import (
	"net/http"

	"camber/server/internal/account"
	"camber/server/internal/apperror"
	"camber/server/internal/billing"
	"camber/server/internal/drivesession"
	"camber/server/internal/event"
	"camber/server/internal/feature"
	"camber/server/internal/garage"
	"camber/server/internal/group"
	"camber/server/internal/inbox"
	"camber/server/internal/leaderboard"
	"camber/server/internal/livedrive"
	"camber/server/internal/media"
	"camber/server/internal/moderation"
	"camber/server/internal/profile"
	"camber/server/internal/route"
	"camber/server/internal/sharepage"
)

// Services holds the feature services that the handlers call.
type Services struct {
	Accounts      *account.Service
	Billing       *billing.Service
	DriveSessions *drivesession.Service
	Events        *event.Service
	Garage        *garage.Service
	Groups        *group.Service
	Inbox         *inbox.Service
	Leaderboards  *leaderboard.Service
	LiveDrives    *livedrive.Service
	Moderation    *moderation.Service
	Profiles      *profile.Service
	Routes        *route.Service
}

// handlers implements StrictServerInterface, in one file per resource.
type handlers struct {
	Services
	dependencies feature.Dependencies
}

// NewHandler returns the handler of the API, the stored photos and the HTML pages.
func NewHandler(dependencies feature.Dependencies, services Services) (http.Handler, error) {
	mux := http.NewServeMux()
	router, err := newOperationRouter(mux, dependencies, services.Accounts)
	if err != nil {
		return nil, err
	}
	api := &handlers{Services: services, dependencies: dependencies}
	strictHandler := NewStrictHandlerWithOptions(api, nil, StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeRequestError,
		ResponseErrorHandlerFunc: writeError,
	})
	HandlerWithOptions(strictHandler, StdHTTPServerOptions{BaseRouter: router, ErrorHandlerFunc: writeRequestError})
	router.HandleFunc("POST /media", api.uploadMedia)
	api.registerLiveSocket(router)

	mux.Handle("GET "+media.URLPrefix+"{fileName}", dependencies.Media)
	sharepage.RegisterPages(mux, dependencies, services.Accounts.ConfirmEmail)
	mux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) {
		writeError(w, r, apperror.New(apperror.NotFound, "not_found", "no operation matches the method and path"))
	})
	return logRequests(dependencies.Logger, recoverPanics(mux)), nil
}
