package group_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

// createEvent creates an event with a capacity of two cars, of which the owner takes one.
func createEvent(t *testing.T, group apitest.GroupFixture, startOffset time.Duration) apimodel.Event {
	return group.Owner.CreateEvent(t, func(input *apimodel.EventInput) {
		input.GroupID, input.CarLimit, input.StartsAt = &group.GroupID, new(2), apitest.StartTime.Add(startOffset)
	})
}

func canViewEvent(t *testing.T, user *apitest.Client, event apimodel.Event) bool {
	return user.Get(t, "/events/"+event.ID.String()).Status == http.StatusOK
}

func TestEndedMembershipPassesRSVPToWaitlist(t *testing.T) {
	t.Parallel()
	for name, isRemoval := range map[string]bool{"removal": true, "leaving": false} {
		t.Run(name, func(t *testing.T) {
			group := newPublicGroup(t)
			event := createEvent(t, group, time.Hour)
			group.Member.RSVP(t, event.ID)
			group.Organizer.RSVP(t, event.ID)
			caller := group.Member
			if isRemoval {
				caller = group.Owner
			}

			caller.RemoveMember(t, group.GroupID, group.Member)

			assert.Contains(t, group.Organizer.ListNotificationKinds(t), apimodel.NotificationKindWaitlistPromoted)
		})
	}
}

func TestRemovedMemberKeepsPastRSVP(t *testing.T) {
	t.Parallel()
	group := newPublicGroup(t)
	event := createEvent(t, group, time.Hour)
	group.Member.RSVP(t, event.ID)
	group.Owner.Server.Clock.Advance(48 * time.Hour)

	group.Owner.RemoveMember(t, group.GroupID, group.Member)

	assert.Len(t, group.Owner.GetEvent(t, event.ID).RsvpUserIds, 2)
}

func TestMakingGroupPublicDoesNotRevealExistingEvents(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)
	event := createEvent(t, group, time.Hour)

	group.Owner.UpdateGroup(t, group.GroupID, apimodel.GroupPatch{Privacy: new(apimodel.GroupPrivacyPublic)})
	group.NonMember.JoinGroup(t, group.GroupID)

	assert.True(t, canViewEvent(t, group.Member, event))
	assert.False(t, canViewEvent(t, group.Removed, event))
	assert.False(t, canViewEvent(t, group.NonMember, event))
	assert.Nil(t, group.NonMember.GetGroup(t, group.GroupID).Activity.NextEventStartsAt)
}

func TestMakingGroupPrivateHidesExistingEvents(t *testing.T) {
	t.Parallel()
	group := newPublicGroup(t)
	event := createEvent(t, group, time.Hour)

	group.Owner.UpdateGroup(t, group.GroupID, apimodel.GroupPatch{Privacy: new(apimodel.GroupPrivacyPrivate)})

	assert.True(t, canViewEvent(t, group.Member, event))
	assert.False(t, canViewEvent(t, group.NonMember, event))
}

func TestDeletedGroupsEventStaysWithItsAttendeesOnly(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)
	event := group.Organizer.CreateEvent(t, func(input *apimodel.EventInput) { input.GroupID = &group.GroupID })
	group.Member.RSVP(t, event.ID)
	group.Owner.RemoveMember(t, group.GroupID, group.Organizer)

	group.Owner.Send(t, http.MethodDelete, "/groups/"+group.GroupID.String(), nil).RequireSuccess(t)

	assert.True(t, canViewEvent(t, group.Member, event))
	assert.False(t, canViewEvent(t, group.Organizer, event))
	assert.False(t, canViewEvent(t, group.NonMember, event))
}

func TestNextEventSkipsEndedAndCancelledEvents(t *testing.T) {
	t.Parallel()
	group := newPrivateGroup(t)
	createEvent(t, group, time.Hour)
	createEvent(t, group, 400*time.Hour)
	expected := createEvent(t, group, 300*time.Hour)
	group.Owner.Send(t, http.MethodPost, "/events/"+createEvent(t, group, 200*time.Hour).ID.String()+"/cancel", nil).RequireSuccess(t)
	group.Owner.Server.Clock.Advance(100 * time.Hour)

	actual := group.Member.GetGroup(t, group.GroupID).Activity.NextEventStartsAt

	require.NotNil(t, actual)
	assert.WithinDuration(t, expected.StartsAt, *actual, 0)
}
