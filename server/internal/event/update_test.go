package event_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func TestCreatorIsFirstAttendee(t *testing.T) {
	t.Parallel()
	creator := apitest.NewServer(t).SignUp(t, "Creator")

	event := creator.CreateEvent(t, setCarLimit(24))

	assert.Equal(t, []uuid.UUID{creator.UserID}, event.RsvpUserIds)
	assert.Equal(t, new(23), event.RemainingCapacity)
}

func TestInvalidInputNamesItsField(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	overridesByField := map[string]inputOverride{
		"title":       setTitle(" \n "),
		"description": func(input *apimodel.EventInput) { input.Description = strings.Repeat("a", 2001) },
		"timeZone":    func(input *apimodel.EventInput) { input.TimeZone = "Europe/Atlantis" },
		"startsAt":    func(input *apimodel.EventInput) { input.StartsAt = input.StartsAt.AddDate(6, 0, 0) },
		"departsAt":   func(input *apimodel.EventInput) { input.DepartsAt = new(input.StartsAt.Add(-time.Minute)) },
		"coverUrl":    func(input *apimodel.EventInput) { input.CoverURL = new(fixture.attendee.UploadPhoto(t)) },
		"carLimit":    setCarLimit(1),
	}
	for fieldName, override := range overridesByField {
		assert.Contains(t, fixture.sendUpdate(t, override).DecodeError(t, http.StatusBadRequest).FieldErrors, fieldName)
	}
}

func TestUpdateBasedOnOldVersionIsRejected(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	fixture.updateEvent(t, setTitle("First edit"))

	staleInput := apitest.BuildEventInput(func(input *apimodel.EventInput) { input.Version = new(1) })
	response := fixture.creator.Send(t, http.MethodPut, fixture.path, staleInput)

	assert.Equal(t, "event_version_conflict", response.DecodeError(t, http.StatusConflict).Code)
	assert.Equal(t, "First edit", fixture.creator.GetEvent(t, fixture.eventID).Title)
}

func TestCancelledEventTakesNoEdit(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)

	fixture.cancelEvent(t)

	assert.Equal(t, "event_cancelled", fixture.sendUpdate(t).DecodeError(t, http.StatusConflict).Code)
}

func TestReadinessListsUnacknowledgedChanges(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	fixture.attendee.Send(t, http.MethodPut, fixture.path+"/readiness", apimodel.ReadinessReport{StoredEventVersion: 99}).RequireSuccess(t)

	fixture.updateEvent(t, postponeByOneDay, func(input *apimodel.EventInput) { input.Lat += 0.01 })

	expected := &apimodel.Readiness{UnacknowledgedChanges: []apimodel.EventChange{apimodel.EventChangeTime, apimodel.EventChangeLocation}}
	assert.Equal(t, expected, fixture.getAttendeeRSVP(t).Readiness)
}

func TestLateReadinessReportLowersNoVersion(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	fixture.updateEvent(t, postponeByOneDay)

	for _, version := range []int{2, 1} {
		report := apimodel.ReadinessReport{StoredEventVersion: version, AcknowledgedEventVersion: version}
		fixture.attendee.Send(t, http.MethodPut, fixture.path+"/readiness", report).RequireSuccess(t)
	}

	expected := &apimodel.Readiness{HasCurrentVersion: true, UnacknowledgedChanges: []apimodel.EventChange{}}
	assert.Equal(t, expected, fixture.getAttendeeRSVP(t).Readiness)
}

func TestReadinessIsHiddenFromOtherAttendees(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)

	assert.Nil(t, findRSVP(t, fixture.attendee.GetEvent(t, fixture.eventID), fixture.creator).Readiness)
}
