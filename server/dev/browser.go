package main

import (
	"net/http"

	"github.com/gorilla/websocket"
	"github.com/rs/cors"
)

const bearerSubprotocol = "bearer"

// allowLoopbackOrigins lets the browser preview, which Metro serves on another port, call the API.
func allowLoopbackOrigins(next http.Handler) http.Handler {
	return cors.New(cors.Options{
		AllowedOrigins: []string{"http://localhost:*", "http://127.0.0.1:*"},
		AllowedMethods: []string{http.MethodHead, http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"*"},
		MaxAge:         3600,
	}).Handler(next)
}

// moveSubprotocolToken turns the subprotocols ["bearer", token] into a Bearer header, because a browser cannot set
// headers on a WebSocket handshake. The upgrade must send w.Header(), which confirms the subprotocol.
func moveSubprotocolToken(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if subprotocols := websocket.Subprotocols(r); len(subprotocols) == 2 && subprotocols[0] == bearerSubprotocol {
			r.Header.Set("Authorization", "Bearer "+subprotocols[1])
			w.Header().Set("Sec-WebSocket-Protocol", bearerSubprotocol)
		}
		next.ServeHTTP(w, r)
	})
}
