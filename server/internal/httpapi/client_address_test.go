package httpapi

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGetClientNetwork(t *testing.T) {
	t.Parallel()
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24")}
	testCases := map[string]struct{ peer, forwardedFor, expected string }{
		"ignores the header of an untrusted peer": {"198.51.100.1:1", "203.0.113.9", "198.51.100.1"},
		"reads the header of a trusted proxy":     {"192.0.2.1:1", "203.0.113.9", "203.0.113.9"},
		"ignores hops that the client supplied":   {"192.0.2.1:1", "198.51.100.7, 203.0.113.9", "203.0.113.9"},
		"groups IPv6 addresses by /64":            {"[2001:db8::1]:1", "", "2001:db8::/64"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			request := &http.Request{RemoteAddr: testCase.peer, Header: http.Header{"X-Forwarded-For": {testCase.forwardedFor}}}

			assert.Equal(t, testCase.expected, getClientNetwork(request, trustedProxies))
		})
	}
}
