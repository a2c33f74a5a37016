package event_test

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/mail"
)

// The server's zone differs from the zones of the events and the users.
func TestMain(m *testing.M) {
	time.Local = time.FixedZone("JST", 9*60*60)
	m.Run()
}

func (f eventFixture) receiveOnlyMail(t *testing.T) mail.Message {
	t.Helper()
	messages := f.server.ReceiveMail(t, f.attendee.Email)
	require.Len(t, messages, 1)
	return messages[0]
}

func getCalendarProperty(t *testing.T, message mail.Message, property ics.ComponentProperty) string {
	t.Helper()
	file, err := ics.ParseCalendar(bytes.NewReader(message.Attachment.Content))
	require.NoError(t, err)
	require.Len(t, file.Events(), 1)
	return file.Events()[0].GetProperty(property).Value
}

func TestNewEventNotifiesOtherActiveMembers(t *testing.T) {
	t.Parallel()
	group := apitest.NewServer(t).NewGroupFixture(t, apimodel.GroupPrivacyPrivate)

	group.Member.CreateEvent(t, setGroup(group.GroupID))

	for user, expectedCount := range map[*apitest.Client]int{group.Owner: 1, group.Member: 0, group.Pending: 0, group.Removed: 0} {
		assert.Len(t, listNotifications(t, user, apimodel.NotificationKindEventCreated), expectedCount)
	}
}

func TestTitleEditNotifiesNobody(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)

	fixture.updateEvent(t, setTitle("Renamed"))

	assert.Empty(t, listNotifications(t, fixture.attendee, apimodel.NotificationKindEventChanged))
	assert.Empty(t, fixture.server.ReceiveMail(t, fixture.attendee.Email))
}

func TestPromotionIsMailed(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t, setCarLimit(1))

	fixture.creator.CancelRSVP(t, fixture.eventID)

	assert.Equal(t, "You’re in: Breakfast Run", fixture.receiveOnlyMail(t).Subject)
}

func TestRemovedAttendeeIsNotifiedOnce(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)

	for range 2 {
		fixture.creator.Send(t, http.MethodDelete, fixture.path+"/attendees/"+fixture.attendee.UserID.String(), nil).RequireSuccess(t)
	}

	assert.Len(t, listNotifications(t, fixture.attendee, apimodel.NotificationKindAttendeeRemoved), 1)
	assert.Equal(t, "CANCELLED", getCalendarProperty(t, fixture.receiveOnlyMail(t), ics.ComponentPropertyStatus))
}

func TestCancellingOwnRSVPSendsNoRemovalNotice(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)

	fixture.attendee.CancelRSVP(t, fixture.eventID)

	assert.Empty(t, listNotifications(t, fixture.attendee, apimodel.NotificationKindAttendeeRemoved))
}

func TestCalendarAttachmentKeepsUIDAndRaisesSequence(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)

	fixture.updateEvent(t, postponeByOneDay)
	change := fixture.receiveOnlyMail(t)
	fixture.cancelEvent(t)
	fixture.cancelEvent(t)
	cancellation := fixture.receiveOnlyMail(t)

	assert.Equal(t, getCalendarProperty(t, change, ics.ComponentPropertyUniqueId), getCalendarProperty(t, cancellation, ics.ComponentPropertyUniqueId))
	assert.Equal(t, "1", getCalendarProperty(t, change, ics.ComponentPropertySequence))
	assert.Equal(t, "2", getCalendarProperty(t, cancellation, ics.ComponentPropertySequence))
	assert.Equal(t, "CANCELLED", getCalendarProperty(t, cancellation, ics.ComponentPropertyStatus))
}

func TestPageMailAndCalendarAgreeAcrossTimeZonesAndClockChange(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	fixture.attendee.Send(t, http.MethodPatch, "/me", apimodel.UserPatch{TimeZone: new("America/Los_Angeles")}).RequireSuccess(t)

	// Andorra moves from UTC+1 to UTC+2 on 28 March, between the clock's date and the event's.
	event := fixture.updateEvent(t, func(input *apimodel.EventInput) {
		input.StartsAt = time.Date(2027, time.April, 3, 6, 30, 0, 0, time.UTC)
		input.DepartsAt = new(input.StartsAt.Add(30 * time.Minute))
	})

	message := fixture.receiveOnlyMail(t)
	for _, text := range []string{message.Text, getPage(t, fixture.server, "/e/"+event.ID.String()), getPage(t, fixture.server, *event.RouteSheetPath)} {
		assert.Contains(t, text, "Saturday 3 April 2027")
		assert.Contains(t, text, "Meet 8:30 · Leave 9:00 (Andorra time)")
	}
	assert.Equal(t, "20270403T063000Z", getCalendarProperty(t, message, ics.ComponentPropertyDtStart))
}

func TestMailIsDeliveredAfterSMTPOutage(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	fixture.server.Mail.IsUnavailable = true
	fixture.cancelEvent(t)
	require.Empty(t, fixture.server.ReceiveMail(t, fixture.attendee.Email))

	fixture.server.Mail.IsUnavailable = false
	fixture.server.Clock.Advance(time.Minute)

	assert.Equal(t, "Cancelled: Breakfast Run", fixture.receiveOnlyMail(t).Subject)
}

func TestTitleWithSpecialCharactersStaysText(t *testing.T) {
	t.Parallel()
	const title = "<b>Cols</b> & coffee; part 2\r\nEND:VEVENT"
	fixture := newEventFixture(t)

	event := fixture.updateEvent(t, setTitle(title), postponeByOneDay)

	message := fixture.receiveOnlyMail(t)
	assert.Equal(t, title, event.Title)
	assert.Equal(t, title, listNotifications(t, fixture.attendee, apimodel.NotificationKindEventChanged)[0].Subject)
	assert.Equal(t, "Changed: <b>Cols</b> & coffee; part 2 END:VEVENT", message.Subject)
	assert.Contains(t, string(message.Attachment.Content), "\r\nSUMMARY:<b>Cols</b> & coffee\\; part 2\\nEND:VEVENT\r\n")
	for _, path := range []string{"/e/" + event.ID.String(), *event.RouteSheetPath} {
		page := getPage(t, fixture.server, path)
		assert.Contains(t, page, "&lt;b&gt;Cols&lt;/b&gt; &amp; coffee; part 2")
		assert.NotContains(t, page, "<b>")
	}
}
