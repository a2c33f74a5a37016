package event_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/pagination"
)

const mapEventsPath = "/map-events?minLon=1&minLat=42&maxLon=2&maxLat=43"

func TestListsShowEachCallerOnlyVisibleEvents(t *testing.T) {
	t.Parallel()
	group := apitest.NewServer(t).NewGroupFixture(t, apimodel.GroupPrivacyPrivate)
	group.Owner.CreateEvent(t, setTitle("private group"), setGroup(group.GroupID), setListed)
	group.Owner.CreateEvent(t, setTitle("public group"), setGroup(group.Owner.CreateGroup(t, apimodel.GroupPrivacyPublic)))
	group.Owner.CreateEvent(t, setTitle("unlisted"))
	group.Owner.CreateEvent(t, setTitle("listed"), setListed)

	assert.ElementsMatch(t, []string{"private group", "public group", "unlisted", "listed"}, listTitles(t, group.Owner, mapEventsPath))
	assert.ElementsMatch(t, []string{"private group", "public group", "listed"}, listTitles(t, group.Member, mapEventsPath))
	assert.Equal(t, []string{"private group"}, listTitles(t, group.Member, "/events"))
	assert.Empty(t, listTitles(t, group.Member, "/events?scope=attending"))
	assert.Empty(t, listTitles(t, group.Owner, "/events?scope=discover"))
	for _, outsider := range []*apitest.Client{group.Pending, group.Removed, group.NonMember} {
		assert.ElementsMatch(t, []string{"public group", "listed"}, listTitles(t, outsider, mapEventsPath))
		assert.ElementsMatch(t, []string{"public group", "listed"}, listTitles(t, outsider, "/events?scope=discover"))
		assert.Empty(t, listTitles(t, outsider, "/events"))
	}
}

func TestMapOmitsEventsOutsideBoundingBox(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t, setListed, func(input *apimodel.EventInput) { input.Lat = 44 })

	assert.Empty(t, listTitles(t, fixture.attendee, mapEventsPath))
}

func TestEndedEventMovesFromUpcomingToPast(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	require.Empty(t, listTitles(t, fixture.attendee, "/events?scope=past"))

	fixture.server.Clock.Advance(76 * time.Hour)

	assert.Empty(t, listTitles(t, fixture.attendee, "/events"))
	assert.Len(t, listTitles(t, fixture.attendee, "/events?scope=past"), 1)
}

func TestEventsWithEqualStartTimesPageWithoutRepeats(t *testing.T) {
	t.Parallel()
	creator := apitest.NewServer(t).SignUp(t, "Creator")
	for range pagination.PageSize + 2 {
		creator.CreateEvent(t)
	}

	firstPage := apitest.Decode[apimodel.EventPage](t, creator.Get(t, "/events"))
	secondPage := apitest.Decode[apimodel.EventPage](t, creator.Get(t, "/events?cursor="+*firstPage.NextCursor))

	require.Len(t, secondPage.Items, 2)
	assert.NotContains(t, firstPage.Items, secondPage.Items[0])
	assert.Nil(t, secondPage.NextCursor)
}

func TestJoiningGroupThatBecamePublicRevealsNoEarlierEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewServer(t).NewGroupFixture(t, apimodel.GroupPrivacyPrivate)
	path := getEventPath(group.Owner.CreateEvent(t, setGroup(group.GroupID)).ID)

	patch := apimodel.GroupPatch{Privacy: new(apimodel.GroupPrivacyPublic)}
	group.Owner.Send(t, http.MethodPatch, "/groups/"+group.GroupID.String(), patch).RequireSuccess(t)
	group.NonMember.JoinGroup(t, group.GroupID)

	assert.Equal(t, http.StatusNotFound, group.NonMember.Get(t, path).Status)
	assert.Equal(t, http.StatusOK, group.Member.Get(t, path).Status)
}

func TestDeletingPrivateGroupLeavesEventOnlyToAttendeesWhoWereMembers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	group := server.NewGroupFixture(t, apimodel.GroupPrivacyPrivate)
	event := group.Member.CreateEvent(t, setGroup(group.GroupID))
	group.Organizer.RSVP(t, event.ID)
	server.Clock.Advance(100 * time.Hour)
	group.Owner.RemoveMember(t, group.GroupID, group.Member)

	group.Owner.Send(t, http.MethodDelete, "/groups/"+group.GroupID.String(), nil).RequireSuccess(t)

	assert.Equal(t, http.StatusOK, group.Organizer.Get(t, getEventPath(event.ID)).Status)
	assert.Equal(t, http.StatusNotFound, group.Member.Get(t, getEventPath(event.ID)).Status)
	assert.Equal(t, http.StatusNotFound, group.NonMember.Get(t, getEventPath(event.ID)).Status)
	assert.Equal(t, http.StatusNotFound, group.SignedOut.Get(t, "/e/"+event.ID.String()).Status)
}

func TestRemovedCreatorNoLongerOrganizesGroupEvent(t *testing.T) {
	t.Parallel()
	group := apitest.NewServer(t).NewGroupFixture(t, apimodel.GroupPrivacyPublic)
	event := group.Member.CreateEvent(t, setGroup(group.GroupID))
	require.True(t, event.IsOrganizer)

	group.Owner.RemoveMember(t, group.GroupID, group.Member)

	actual := group.Member.GetEvent(t, event.ID)
	assert.False(t, actual.IsOrganizer)
	assert.Nil(t, actual.RouteSheetPath)
	assert.Nil(t, actual.RsvpStatus)
}
