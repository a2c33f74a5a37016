package event_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func TestReplacingRunGroupsReassignsCarsAndRoles(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	creatorID, attendeeID := fixture.creator.UserID, fixture.attendee.UserID
	fixture.sendRunGroups(t,
		apimodel.RunGroupInput{Name: "Group A", UserIds: []uuid.UUID{creatorID}, LeadUserID: &creatorID},
		apimodel.RunGroupInput{Name: "Group B", UserIds: []uuid.UUID{attendeeID}, LeadUserID: &attendeeID},
	).RequireSuccess(t)

	event := apitest.Decode[apimodel.Event](t, fixture.sendRunGroups(t,
		apimodel.RunGroupInput{Name: "Group A", UserIds: []uuid.UUID{attendeeID}, SweepUserID: &attendeeID},
	))

	require.Len(t, event.RunGroups, 1)
	assert.Equal(t, &event.RunGroups[0].ID, findRSVP(t, event, fixture.attendee).RunGroupID)
	assert.Equal(t, new(apimodel.RunGroupRoleSweep), findRSVP(t, event, fixture.attendee).RunGroupRole)
	assert.Nil(t, findRSVP(t, event, fixture.creator).RunGroupRole)
}

func TestInconsistentRunGroupsAreRejected(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	userIDs := []uuid.UUID{fixture.attendee.UserID}
	runGroupsByCase := map[string][]apimodel.RunGroupInput{
		"car in two run groups":  {{Name: "A", UserIds: userIDs}, {Name: "B", UserIds: userIDs}},
		"lead outside run group": {{Name: "A", UserIds: userIDs, LeadUserID: &fixture.creator.UserID}},
		"lead is sweep":          {{Name: "A", UserIds: userIDs, LeadUserID: &userIDs[0], SweepUserID: &userIDs[0]}},
	}
	for name, runGroups := range runGroupsByCase {
		assert.Equal(t, "invalid_run_groups", fixture.sendRunGroups(t, runGroups...).DecodeError(t, http.StatusBadRequest).Code, name)
	}
}

func TestWaitlistedCarGetsNoRunGroup(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t, setCarLimit(1))

	fixture.sendRunGroups(t, apimodel.RunGroupInput{Name: "A", UserIds: []uuid.UUID{fixture.attendee.UserID}}).RequireSuccess(t)

	assert.Nil(t, fixture.getAttendeeRSVP(t).RunGroupID)
}

func TestCheckInCanBeUndone(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	path := fixture.path + "/attendees/" + fixture.attendee.UserID.String() + "/check-in"
	fixture.creator.Send(t, http.MethodPut, path, nil).RequireSuccess(t)
	require.True(t, fixture.getAttendeeRSVP(t).IsCheckedIn)

	fixture.creator.Send(t, http.MethodDelete, path, nil).RequireSuccess(t)

	assert.False(t, fixture.getAttendeeRSVP(t).IsCheckedIn)
}
