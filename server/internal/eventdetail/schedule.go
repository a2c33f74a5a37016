package eventdetail

import (
	"fmt"
	"path"
	"strings"
	"time"

	"camber/server/internal/database"
	"camber/server/internal/timezone"
)

// Schedule formats an event's times in its own time zone, for mail and pages.
type Schedule struct {
	// Date is like "Saturday 15 May 2027".
	Date string
	// Times is like "Meet 8:30 · Leave 9:00 (Andorra time)".
	Times    string
	location *time.Location
}

// NewSchedule returns the Schedule of event.
func NewSchedule(event database.Event) (Schedule, error) {
	location, err := timezone.Load(event.TimeZone)
	if err != nil {
		return Schedule{}, err
	}
	schedule := Schedule{Date: event.StartsAt.In(location).Format("Monday 2 January 2006"), location: location}
	times := "Meet " + schedule.FormatTime(event.StartsAt)
	if departsAt := GetDepartureTime(event); !departsAt.Equal(event.StartsAt) {
		times += " · Leave " + schedule.FormatTime(departsAt)
	}
	schedule.Times = fmt.Sprintf("%s (%s time)", times, strings.ReplaceAll(path.Base(event.TimeZone), "_", " "))
	return schedule, nil
}

// FormatTime returns instant like "8:30".
func (s Schedule) FormatTime(instant time.Time) string {
	hour, minute, _ := instant.In(s.location).Clock()
	return fmt.Sprintf("%d:%02d", hour, minute)
}
