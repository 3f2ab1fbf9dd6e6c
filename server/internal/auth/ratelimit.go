package auth

import (
	"context"
	"crypto/sha256"
	"fmt"
	"math"
	"net/http"
	"net/netip"
	"time"

	"arrivo/internal/db"
	"arrivo/internal/problem"
)

// ipv6SubscriberPrefixBits is the size of the network that one IPv6 subscriber controls.
const ipv6SubscriberPrefixBits = 64

// rateLimit allows maxRequests per subject in a window that starts with the subject's first request.
type rateLimit struct {
	name        string
	maxRequests int
	window      time.Duration
}

var (
	// addressLimit lets a crew of 300 behind one address request three codes each.
	addressLimit = rateLimit{name: "address", maxRequests: 1000, window: 15 * time.Minute}
	// emailLimits bound mail volume and guessing. A successful sign-in resets them.
	emailLimits = []rateLimit{
		{name: "email", maxRequests: 5, window: 15 * time.Minute},
		{name: "email_daily", maxRequests: 20, window: 24 * time.Hour},
	}
)

// countRequest counts one request of subject against each limit in turn, and returns a 429 for the first that it exceeds.
func countRequest(ctx context.Context, queries *db.Queries, subject string, now time.Time, limits ...rateLimit) error {
	for _, limit := range limits {
		counter, err := queries.IncrementRateLimitCounter(ctx, db.IncrementRateLimitCounterParams{
			LimitName: limit.name, SubjectDigest: digestSubject(subject), Now: now, ResetsAt: now.Add(limit.window),
		})
		if err != nil {
			return fmt.Errorf("increment %s rate limit counter: %w", limit.name, err)
		}
		if counter.RequestCount > limit.maxRequests {
			return problem.New(http.StatusTooManyRequests, "rate_limited",
				"the %s limit of %d code requests per %s is exceeded", limit.name, limit.maxRequests, limit.window).
				WithExtension("retryAfterSeconds", int(math.Ceil(counter.ResetsAt.Sub(now).Seconds())))
		}
	}
	return nil
}

// getAddressSubject returns the rate limit subject of a client address: the address for IPv4, its network for IPv6.
func getAddressSubject(address netip.Addr) string {
	if address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
}

func digestSubject(subject string) []byte {
	digest := sha256.Sum256([]byte(subject))
	return digest[:]
}
