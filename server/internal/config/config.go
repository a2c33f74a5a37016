// Package config reads and checks the server's environment variables.
package config

import (
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Database is the configuration of the commands that need only PostgreSQL.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// SMTP is the configuration of outgoing mail.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
	// Security is starttls, tls or none.
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
}

// Server is the configuration of the HTTP server.
type Server struct {
	Database
	ListenAddress  string `env:"LISTEN_ADDR" envDefault:"127.0.0.1:8080"`
	PublicBaseURL  string `env:"PUBLIC_BASE_URL,notEmpty"`
	MediaDirectory string `env:"MEDIA_DIRECTORY,notEmpty"`
	// RoadGraphPath is empty on a server without route generation and place search.
	RoadGraphPath string `env:"ROAD_GRAPH_PATH"`
	// OperatorEmail receives reports and is the contact on the legal pages.
	OperatorEmail string `env:"OPERATOR_EMAIL,notEmpty"`
	// TrustedProxies are the networks whose X-Forwarded-For header is used.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`

	AppIdentifier           string   `env:"APP_IDENTIFIER" envDefault:"app.camber.mobile"`
	AppleTeamID             string   `env:"APPLE_TEAM_ID"`
	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
	AppStoreURL             string   `env:"APP_STORE_URL"`
	PlayStoreURL            string   `env:"PLAY_STORE_URL"`
}

// ParseServer returns the server configuration in environment.
func ParseServer(environment map[string]string) (Server, error) {
	server, err := env.ParseAsWithOptions[Server](env.Options{Environment: environment})
	if err != nil {
		return Server{}, fmt.Errorf("read configuration: %w", err)
	}
	baseURL, err := url.Parse(server.PublicBaseURL)
	if err != nil || baseURL.Host == "" || (baseURL.Scheme != "http" && baseURL.Scheme != "https") {
		return Server{}, fmt.Errorf("PUBLIC_BASE_URL %q is not an http or https URL", server.PublicBaseURL)
	}
	if _, err := mail.ParseAddress(server.OperatorEmail); err != nil {
		return Server{}, fmt.Errorf("OPERATOR_EMAIL %q: %w", server.OperatorEmail, err)
	}
	server.PublicBaseURL = strings.TrimRight(server.PublicBaseURL, "/")
	return server, nil
}
