package event_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func TestConcurrentRSVPsFillCapacityAndOneCancellationPromotesOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	creator := server.SignUp(t, "Creator")
	event := creator.CreateEvent(t, setCarLimit(25))
	drivers := signUpDrivers(t, server, 40)

	rsvps := make([]apimodel.Rsvp, len(drivers))
	var waitGroup sync.WaitGroup
	for index, driver := range drivers {
		waitGroup.Go(func() { rsvps[index] = driver.RSVP(t, event.ID) })
	}
	waitGroup.Wait()
	creator.CancelRSVP(t, event.ID)

	countsByStatus := map[apimodel.RsvpStatus]int{}
	var notifiedRSVPs []apimodel.Rsvp
	for index, driver := range drivers {
		countsByStatus[rsvps[index].Status]++
		for range listNotifications(t, driver, apimodel.NotificationKindWaitlistPromoted) {
			notifiedRSVPs = append(notifiedRSVPs, rsvps[index])
		}
	}
	assert.Equal(t, map[apimodel.RsvpStatus]int{apimodel.RsvpStatusGoing: 24, apimodel.RsvpStatusWaitlisted: 16}, countsByStatus)
	require.Len(t, notifiedRSVPs, 1)
	assert.Equal(t, new(1), notifiedRSVPs[0].WaitlistPosition)
	goingUserIDs := creator.GetEvent(t, event.ID).RsvpUserIds
	assert.Len(t, goingUserIDs, 25)
	assert.Contains(t, goingUserIDs, notifiedRSVPs[0].User.ID)
}

func TestChangingRSVPKeepsWaitlistPosition(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t, setCarLimit(1))
	fixture.server.SignUp(t, "Latecomer").RSVP(t, fixture.eventID)
	car := fixture.attendee.CreateCar(t)

	actual := fixture.attendee.SaveRSVP(t, fixture.eventID, apimodel.RsvpInput{CarID: &car.ID, PassengerCount: 2})

	assert.Equal(t, new(1), actual.WaitlistPosition)
	assert.Equal(t, car.ID, actual.Car.ID)
	assert.Equal(t, 2, actual.PassengerCount)
}

func TestRaisingCarLimitPromotesInWaitlistOrder(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t, setCarLimit(1))
	latecomer := fixture.server.SignUp(t, "Latecomer")
	latecomer.RSVP(t, fixture.eventID)

	event := fixture.updateEvent(t, setCarLimit(2))

	assert.Equal(t, apimodel.RsvpStatusGoing, findRSVP(t, event, fixture.attendee).Status)
	assert.Equal(t, new(1), findRSVP(t, event, latecomer).WaitlistPosition)
}

func TestRSVPJoinsPublicGroup(t *testing.T) {
	t.Parallel()
	group := apitest.NewServer(t).NewGroupFixture(t, apimodel.GroupPrivacyPublic)
	event := group.Owner.CreateEvent(t, setGroup(group.GroupID))
	require.Equal(t, apimodel.MembershipRequirementJoin, group.NonMember.GetEvent(t, event.ID).MembershipRequirement)

	group.NonMember.RSVP(t, event.ID)

	assert.Len(t, apitest.Decode[apimodel.GroupPage](t, group.NonMember.Get(t, "/me/groups")).Items, 1)
}

func TestRSVPAdmitsRequesterOnceGroupIsPublic(t *testing.T) {
	t.Parallel()
	group := apitest.NewServer(t).NewGroupFixture(t, apimodel.GroupPrivacyPrivate)
	group.Owner.UpdateGroup(t, group.GroupID, apimodel.GroupPatch{Privacy: new(apimodel.GroupPrivacyPublic)})
	event := group.Owner.CreateEvent(t, setGroup(group.GroupID))
	require.Equal(t, apimodel.MembershipRequirementJoin, group.Pending.GetEvent(t, event.ID).MembershipRequirement)

	group.Pending.RSVP(t, event.ID)

	assert.Equal(t, apimodel.MembershipStatusActive, group.Pending.GetGroup(t, group.GroupID).Membership.Status)
}

func TestRSVPRejectsAnotherUsersCar(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)

	response := fixture.attendee.Send(t, http.MethodPut, fixture.path+"/rsvp", apimodel.RsvpInput{CarID: new(fixture.creator.CreateCar(t).ID)})

	assert.Equal(t, "unknown_car", response.DecodeError(t, http.StatusBadRequest).FieldErrors["carId"])
}

func TestEndedEventTakesNoRSVP(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	fixture.server.Clock.Advance(76 * time.Hour)

	response := fixture.attendee.Send(t, http.MethodPut, fixture.path+"/rsvp", apimodel.RsvpInput{})

	assert.Equal(t, "event_ended", response.DecodeError(t, http.StatusConflict).Code)
}

func TestCancelledEventPromotesNobody(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t, setCarLimit(1))
	fixture.cancelEvent(t)

	fixture.creator.CancelRSVP(t, fixture.eventID)

	assert.Equal(t, apimodel.RsvpStatusWaitlisted, fixture.getAttendeeRSVP(t).Status)
}

func TestConcurrentRSVPsAllJoinPublicGroup(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignUp(t, "Owner")
	groupID := owner.CreateGroup(t, apimodel.GroupPrivacyPublic)
	event := owner.CreateEvent(t, setGroup(groupID))
	drivers := signUpDrivers(t, server, 12)

	var waitGroup sync.WaitGroup
	for _, driver := range drivers {
		waitGroup.Go(func() { driver.Send(t, http.MethodPut, getEventPath(event.ID)+"/rsvp", apimodel.RsvpInput{}) })
	}
	waitGroup.Wait()

	assert.Equal(t, 13, owner.GetEvent(t, event.ID).GoingCount)
	assert.Equal(t, 13, *owner.GetGroup(t, groupID).MemberCount)
}

func signUpDrivers(t *testing.T, server *apitest.Server, driverCount int) []*apitest.Client {
	t.Helper()
	drivers := make([]*apitest.Client, driverCount)
	for index := range drivers {
		drivers[index] = server.SignUp(t, fmt.Sprintf("Driver %d", index))
	}
	return drivers
}
