// Package calendar writes an event as an iCalendar file.
package calendar

import (
	"fmt"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"

	"camber/server/internal/database"
)

// The library escapes only line feeds.
var lineBreakNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// BuildFile returns the file for event. Its UID is stable and its SEQUENCE rises with event.Version, so a calendar
// replaces its earlier entry.
func BuildFile(event database.Event, publicBaseURL string, now time.Time) []byte {
	eventURL := publicBaseURL + "/e/" + event.ID.String()
	file := ics.NewCalendarFor("Camber")
	file.SetMethod(ics.MethodPublish)
	entry := file.AddEvent(event.ID.String() + "@camber")
	entry.SetSequence(event.Version - 1)
	entry.SetDtStampTime(now)
	entry.SetStartAt(event.StartsAt)
	entry.SetEndAt(event.EndsAt)
	entry.SetSummary(lineBreakNormalizer.Replace(event.Title))
	entry.SetDescription(lineBreakNormalizer.Replace(strings.TrimSpace(event.Description + "\n\n" + eventURL)))
	entry.SetLocation(lineBreakNormalizer.Replace(event.MeetingPointName))
	entry.SetGeo(fmt.Sprintf("%.6f", event.Lat), fmt.Sprintf("%.6f", event.Lon))
	entry.SetURL(eventURL)
	entry.SetStatus(ics.ObjectStatusConfirmed)
	if event.CancelledAt != nil {
		entry.SetStatus(ics.ObjectStatusCancelled)
	}
	return []byte(file.Serialize(ics.WithNewLineWindows))
}
