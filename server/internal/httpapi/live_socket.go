package httpapi

import (
	"context"
	"net/http"

	"github.com/gorilla/websocket"

	"camber/server/internal/apperror"
	"camber/server/internal/broadcast"
	"camber/server/internal/livedrive"
)

// A position fits in one buffer, and larger frames bypass it.
const socketBufferBytes = 512

var liveUpgrader = websocket.Upgrader{
	ReadBufferSize:  socketBufferBytes,
	WriteBufferSize: socketBufferBytes,
	// A foreign page cannot supply the Bearer token, and a proxy that rewrites Host would fail the default check.
	CheckOrigin: func(*http.Request) bool { return true },
	Error: func(w http.ResponseWriter, r *http.Request, _ int, reason error) {
		writeError(w, r, apperror.New(apperror.Invalid, "invalid_request", "%v", reason))
	},
}

func (h *handlers) registerLiveSocket(router *operationRouter) {
	router.HandleFunc("GET /live", h.connectLiveDrive)
}

func (h *handlers) connectLiveDrive(w http.ResponseWriter, r *http.Request) {
	socket, err := liveUpgrader.Upgrade(w, r, w.Header())
	if err != nil {
		// Upgrade has written the response.
		return
	}
	// Returning releases the request, its context and net/http's buffers.
	go h.LiveDrives.ServeConnection(context.Background(), livedrive.Device(getCaller(r.Context())), broadcast.NewConnection(socket))
}
