package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// One IPv6 subscriber controls a whole /64.
const ipv6SubscriberPrefixBits = 64

// getClientNetwork returns the rate limit key of an unauthenticated request.
func getClientNetwork(r *http.Request, trustedProxies []netip.Prefix) string {
	address := getClientAddress(r, trustedProxies)
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
	}
	return address.String()
}

// getClientAddress follows X-Forwarded-For from the right for as long as each hop is a trusted proxy.
func getClientAddress(r *http.Request, trustedProxies []netip.Prefix) netip.Addr {
	peer, _ := netip.ParseAddrPort(r.RemoteAddr)
	address := peer.Addr().Unmap()
	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
		hopAddress, err := netip.ParseAddr(strings.TrimSpace(hop))
		if !isTrusted || err != nil {
			break
		}
		address = hopAddress.Unmap()
	}
	return address
}
