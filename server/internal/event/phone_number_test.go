package event_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

const phoneNumber = "+376 312 345"

func TestPhoneNumberIsVisibleOnlyToItsOwnerAndNamedOrganizers(t *testing.T) {
	t.Parallel()
	group := apitest.NewServer(t).NewGroupFixture(t, apimodel.GroupPrivacyPublic)
	event := group.Owner.CreateEvent(t, setGroup(group.GroupID))

	viewerIDs := []uuid.UUID{group.Owner.UserID, group.NonMember.UserID}
	group.Member.SaveRSVP(t, event.ID, apimodel.RsvpInput{PhoneNumber: phoneNumber, PhoneViewerIds: viewerIDs})

	expectedByViewer := map[*apitest.Client]*string{group.Member: new(phoneNumber), group.Owner: new(phoneNumber), group.Organizer: nil, group.NonMember: nil}
	for viewer, expected := range expectedByViewer {
		assert.Equal(t, expected, findRSVP(t, viewer.GetEvent(t, event.ID), group.Member).PhoneNumber)
	}
}

func TestPhoneNumberIsHiddenFromLaterAndFormerOrganizers(t *testing.T) {
	t.Parallel()
	group := apitest.NewServer(t).NewGroupFixture(t, apimodel.GroupPrivacyPublic)
	event := group.Owner.CreateEvent(t, setGroup(group.GroupID))
	group.Member.SaveRSVP(t, event.ID, apimodel.RsvpInput{PhoneNumber: phoneNumber})
	require.NotNil(t, findRSVP(t, group.Organizer.GetEvent(t, event.ID), group.Member).PhoneNumber)

	group.Owner.AddOrganizer(t, group.GroupID, group.NonMember)
	group.Owner.RemoveMember(t, group.GroupID, group.Organizer)

	assert.Nil(t, findRSVP(t, group.NonMember.GetEvent(t, event.ID), group.Member).PhoneNumber)
	assert.Nil(t, findRSVP(t, group.Organizer.GetEvent(t, event.ID), group.Member).PhoneNumber)
}

func TestPhoneNumberIsDeleted48HoursAfterEvent(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	fixture.attendee.SaveRSVP(t, fixture.eventID, apimodel.RsvpInput{PhoneNumber: phoneNumber})
	fixture.server.Clock.Advance(fixture.creator.GetEvent(t, fixture.eventID).EndsAt.Sub(apitest.StartTime) + 47*time.Hour)
	fixture.server.RunJobs(t)
	require.NotNil(t, fixture.getAttendeeRSVP(t).PhoneNumber)

	fixture.server.Clock.Advance(time.Hour)
	fixture.server.RunJobs(t)

	assert.Nil(t, findRSVP(t, fixture.attendee.GetEvent(t, fixture.eventID), fixture.attendee).PhoneNumber)
}

func TestPhoneNumberAcceptsCommonNotations(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	expectedByInput := map[string]string{
		" (555) 010-0199 ":                   "(555) 010-0199",
		"+49 (0)171/123.45":                  "+49 (0)171/123.45",
		"\u202a+376\u00a0312\u00a0345\u202c": phoneNumber,
	}
	for input, expected := range expectedByInput {
		assert.Equal(t, &expected, fixture.attendee.SaveRSVP(t, fixture.eventID, apimodel.RsvpInput{PhoneNumber: input}).PhoneNumber)
	}
}

func TestPhoneNumberRejectsText(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)

	response := fixture.attendee.Send(t, http.MethodPut, fixture.path+"/rsvp", apimodel.RsvpInput{PhoneNumber: "ask me"})

	assert.Equal(t, "invalid_phone_number", response.DecodeError(t, http.StatusBadRequest).FieldErrors["phoneNumber"])
}
