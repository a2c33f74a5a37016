package event_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func setFixedRequestID(input *apimodel.EventInput) {
	input.RequestID = new(uuid.MustParse("7d1f0c52-3b6e-4a8d-9c21-5e0f6a7b8c2a"))
}

func TestRepeatedCreationUpdatesFirstEvent(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t, setFixedRequestID)

	fixture.creator.CreateEvent(t, setFixedRequestID, setTitle("Renamed"))

	assert.Equal(t, []string{"Renamed"}, listTitles(t, fixture.creator, "/events"))
}

func TestRepeatedCreationInAnotherGroupIsRejected(t *testing.T) {
	t.Parallel()
	creator := newEventFixture(t, setFixedRequestID).creator
	input := apitest.BuildEventInput(setFixedRequestID, setGroup(creator.CreateGroup(t, apimodel.GroupPrivacyPrivate)))

	response := creator.Send(t, http.MethodPost, "/events", input)

	assert.Equal(t, "event_already_created", response.DecodeError(t, http.StatusConflict).Code)
}

func TestAnotherUsersRequestIDCreatesSeparateEvent(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t, setFixedRequestID)

	assert.NotEqual(t, fixture.eventID, fixture.attendee.CreateEvent(t, setFixedRequestID).ID)
}

func TestEventIDKeepsCoverByteOfRequestID(t *testing.T) {
	t.Parallel()

	assert.Equal(t, byte(0x2a), newEventFixture(t, setFixedRequestID).eventID[15])
}
