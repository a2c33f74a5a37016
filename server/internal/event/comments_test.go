package event_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func (f eventFixture) listCommentBodies(t *testing.T, viewer *apitest.Client) []string {
	t.Helper()
	var bodies []string
	for _, comment := range apitest.Decode[apimodel.EventCommentPage](t, viewer.Get(t, f.path+"/comments")).Items {
		bodies = append(bodies, comment.Body)
	}
	return bodies
}

func TestCommentsAreListedNewestFirstWithoutDeletedOnes(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	createComment(t, fixture.creator, fixture.eventID, " first ")
	deletedPath := createComment(t, fixture.attendee, fixture.eventID, "second")
	createComment(t, fixture.attendee, fixture.eventID, "third")

	fixture.attendee.Send(t, http.MethodDelete, deletedPath, nil).RequireSuccess(t)

	assert.Equal(t, []string{"third", "first"}, fixture.listCommentBodies(t, fixture.creator))
}

func TestBlockHidesCommentsInBothDirections(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	createComment(t, fixture.creator, fixture.eventID, "by creator")
	createComment(t, fixture.attendee, fixture.eventID, "by attendee")

	fixture.attendee.Send(t, http.MethodPut, "/me/blocks/"+fixture.creator.UserID.String(), nil).RequireSuccess(t)

	assert.Equal(t, []string{"by attendee"}, fixture.listCommentBodies(t, fixture.attendee))
	assert.Equal(t, []string{"by creator"}, fixture.listCommentBodies(t, fixture.creator))
}

func TestPinningReplacesAnnouncementAndNotifiesOncePerComment(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	firstPath := createComment(t, fixture.creator, fixture.eventID, "Fill up first")
	secondPath := createComment(t, fixture.creator, fixture.eventID, "Radio channel 4")

	for _, path := range []string{firstPath, secondPath, secondPath} {
		fixture.creator.Send(t, http.MethodPut, path+"/pin", nil).RequireSuccess(t)
	}

	assert.Equal(t, "Radio channel 4", fixture.attendee.GetEvent(t, fixture.eventID).Announcement.Body)
	assert.Len(t, listNotifications(t, fixture.attendee, apimodel.NotificationKindAnnouncement), 2)
}

func TestUnpinningRemovesAnnouncement(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	pinPath := createComment(t, fixture.creator, fixture.eventID, "Fill up first") + "/pin"
	fixture.creator.Send(t, http.MethodPut, pinPath, nil).RequireSuccess(t)

	fixture.creator.Send(t, http.MethodDelete, pinPath, nil).RequireSuccess(t)

	assert.Nil(t, fixture.attendee.GetEvent(t, fixture.eventID).Announcement)
}
