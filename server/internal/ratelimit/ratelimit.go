// Package ratelimit limits how often one user, e-mail address or network address may do something.
package ratelimit

import (
	"context"
	"maps"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/time/rate"

	"camber/server/internal/apperror"
)

// Name identifies a limit. openapi.yaml refers to it in x-rate-limit.
type Name string

// The limits. An operation's key is the user id, or the client's network address if it needs no token.
const (
	Authentication Name = "authentication"
	Generation     Name = "generation"
	Upload         Name = "upload"
	Mail           Name = "mail"
	// SignInPerEmail and ResetPerEmail are keyed by e-mail address, against guessing from many networks.
	SignInPerEmail Name = "signInPerEmail"
	ResetPerEmail  Name = "resetPerEmail"
)

// CleanupInterval is how often idle keys are deleted.
const CleanupInterval = time.Minute

var rules = map[Name]struct {
	burst          int
	refillInterval time.Duration
}{
	// The burst lets 40 people sign up on one network, mistakes included.
	Authentication: {burst: 120, refillInterval: 2 * time.Second},
	Generation:     {burst: 20, refillInterval: 3 * time.Second},
	Upload:         {burst: 60, refillInterval: 5 * time.Second},
	Mail:           {burst: 60, refillInterval: 30 * time.Second},
	SignInPerEmail: {burst: 10, refillInterval: 30 * time.Second},
	ResetPerEmail:  {burst: 4, refillInterval: time.Hour},
}

type bucketKey struct {
	name Name
	key  string
}

// Limiter holds a token bucket for each limit and key.
type Limiter struct {
	clock           clockwork.Clock
	burstMultiplier int
	mutex           sync.Mutex
	buckets         map[bucketKey]*rate.Limiter
}

// NewLimiter returns a Limiter whose bursts are multiplied by burstMultiplier, which is 1 in production.
func NewLimiter(clock clockwork.Clock, burstMultiplier int) *Limiter {
	return &Limiter{clock: clock, burstMultiplier: burstMultiplier, buckets: map[bucketKey]*rate.Limiter{}}
}

// TakeToken counts one use of the limit name by key, or returns a RateLimited error.
func (l *Limiter) TakeToken(name Name, key string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	rule := rules[name]
	bucket, exists := l.buckets[bucketKey{name, key}]
	if !exists {
		bucket = rate.NewLimiter(rate.Every(rule.refillInterval), rule.burst*l.burstMultiplier)
		l.buckets[bucketKey{name, key}] = bucket
	}
	if !bucket.AllowN(l.clock.Now(), 1) {
		return apperror.New(apperror.RateLimited, "rate_limited",
			"rate limit %q allows %d requests, then one every %s", name, bucket.Burst(), rule.refillInterval)
	}
	return nil
}

// DeleteFullBuckets frees the buckets that have refilled completely.
func (l *Limiter) DeleteFullBuckets(context.Context) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	now := l.clock.Now()
	maps.DeleteFunc(l.buckets, func(_ bucketKey, bucket *rate.Limiter) bool {
		return bucket.TokensAt(now) >= float64(bucket.Burst())
	})
	return nil
}
