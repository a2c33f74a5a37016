package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"net/netip"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	"camber/server"
	"camber/server/internal/account"
	"camber/server/internal/feature"
	"camber/server/internal/ratelimit"
)

type callerKey struct{}

// operationRouter registers handlers behind the checks that openapi.yaml declares for their operation.
type operationRouter struct {
	*http.ServeMux
	document       *openapi3.T
	accounts       *account.Service
	rateLimiter    *ratelimit.Limiter
	trustedProxies []netip.Prefix
}

func newOperationRouter(mux *http.ServeMux, dependencies feature.Dependencies, accounts *account.Service) (*operationRouter, error) {
	document, err := server.LoadOpenAPIDocument()
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return &operationRouter{
		ServeMux:       mux,
		document:       document,
		accounts:       accounts,
		rateLimiter:    dependencies.RateLimiter,
		trustedProxies: dependencies.Config.TrustedProxies,
	}, nil
}

// HandleFunc registers handle for pattern, which is "METHOD /path" of an operation in openapi.yaml.
func (o *operationRouter) HandleFunc(pattern string, handle func(http.ResponseWriter, *http.Request)) {
	method, path, _ := strings.Cut(pattern, " ")
	pathItem := o.document.Paths.Value(path)
	route := &routers.Route{Spec: o.document, Path: path, PathItem: pathItem, Method: method, Operation: pathItem.GetOperation(method)}
	o.ServeMux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		checkedRequest, err := o.checkRequest(w, r, route)
		if err != nil {
			writeError(w, r, err)
			return
		}
		handle(w, checkedRequest)
	})
}

// checkRequest authenticates, rate-limits and validates r, and returns it with the caller in its context.
func (o *operationRouter) checkRequest(w http.ResponseWriter, r *http.Request, route *routers.Route) (*http.Request, error) {
	rateLimitKey := getClientNetwork(r, o.trustedProxies)
	if isPublic := route.Operation.Security != nil && len(*route.Operation.Security) == 0; !isPublic {
		caller, err := o.accounts.AuthenticateToken(r.Context(), strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "))
		if err != nil {
			return nil, err
		}
		r = r.WithContext(context.WithValue(r.Context(), callerKey{}, caller))
		rateLimitKey = caller.UserID.String()
	}
	if limitName, isLimited := route.Operation.Extensions["x-rate-limit"].(string); isLimited {
		if err := o.rateLimiter.TakeToken(ratelimit.Name(limitName), rateLimitKey); err != nil {
			return nil, err
		}
	}
	if err := limitBody(w, r, route.Operation); err != nil {
		return nil, err
	}
	return r, validateRequest(r, route)
}

func getCaller(ctx context.Context) account.Caller {
	caller, _ := ctx.Value(callerKey{}).(account.Caller)
	return caller
}

func getUserID(ctx context.Context) uuid.UUID {
	return getCaller(ctx).UserID
}
