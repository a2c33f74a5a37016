// Package timezone resolves IANA time zone names.
package timezone

import (
	"time"
	_ "time/tzdata" // The binary must work on a host without a zone database.

	"camber/server/internal/apperror"
)

// Load returns the zone called name, or an error on the request field timeZone.
func Load(name string) (*time.Location, error) {
	location, err := time.LoadLocation(name)
	// LoadLocation also accepts "Local", which is the server's zone.
	if err != nil || location == time.Local {
		return nil, apperror.New(apperror.Invalid, "invalid_time_zone", "timeZone %q is not an IANA zone", name).WithField("timeZone")
	}
	return location, nil
}
