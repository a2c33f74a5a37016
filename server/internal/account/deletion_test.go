package account_test

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func deleteAccount(t *testing.T, user *apitest.Client) {
	user.Send(t, http.MethodDelete, "/me", nil).RequireSuccess(t)
}

func queryStrings(t *testing.T, server *apitest.Server, query string, arguments ...any) []string {
	rows, err := server.DB.Pool.Query(t.Context(), query, arguments...)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return values
}

func getOwnerIDs(t *testing.T, server *apitest.Server) []string {
	return queryStrings(t, server, "SELECT user_id::text FROM memberships WHERE role = 'owner'")
}

func TestNoTableKeepsDeletedUsersData(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	fixture := server.NewActiveUserFixture(t, "Deleted Driver")
	user := fixture.User
	requestReset(t, server, user.Email).RequireSuccess(t)
	fixture.Friend.Send(t, http.MethodPut, "/me/blocks/"+user.UserID.String(), nil).RequireSuccess(t)
	identifiers := []string{user.UserID.String(), user.Email, "Deleted Driver", "/media/"}
	for _, collection := range []string{"cars", "routes", "sessions", "comments"} {
		identifiers = append(identifiers, fixture.ResourceIDs[collection].String())
	}

	deleteAccount(t, user)

	for _, tableName := range queryStrings(t, server, "SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public'") {
		query := "SELECT stored_row::text FROM " + tableName + " AS stored_row WHERE stored_row::text ~ ANY($1)"
		assert.Empty(t, queryStrings(t, server, query, identifiers), "table %s", tableName)
	}
}

// This covers the tables in which the fixture above has no row.
func TestEveryUserColumnIsClearedWithItsUser(t *testing.T) {
	t.Parallel()

	actual := queryStrings(t, apitest.NewServer(t), `
		SELECT relname || '.' || attname FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
		WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace
			AND attname ~ '(user|owner|creator|author|actor|sender|starter|viewer|blocker|blocked)_ids?$'
			AND NOT EXISTS (
				SELECT FROM pg_constraint
				WHERE conrelid = attrelid AND attnum = ANY(conkey) AND contype = 'f' AND confdeltype IN ('c', 'n')
			)`)

	assert.Equal(t, []string{"rsvps.phone_viewer_ids"}, actual, "DeleteUser must clear each column without a foreign key")
}

func TestDeletionRemovesMediaFiles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	deleteAccount(t, server.NewActiveUserFixture(t, "Alex").User)

	actual, err := os.ReadDir(server.Options.Config.MediaDirectory)
	require.NoError(t, err)
	assert.Empty(t, actual)
}

func TestDeletionPassesGroupToOrganizerBeforeEarlierMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, organizer := server.SignUp(t, "Owner"), server.SignUp(t, "Organizer")
	groupID := owner.CreateGroup(t, apimodel.GroupPrivacyPrivate)
	owner.AddMember(t, groupID, server.SignUp(t, "Member"))
	server.Clock.Advance(time.Hour)
	owner.AddOrganizer(t, groupID, organizer)

	deleteAccount(t, owner)

	assert.Equal(t, []string{organizer.UserID.String()}, getOwnerIDs(t, server))
}

func TestDeletionPassesGroupToLongestServingMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, firstMember := server.SignUp(t, "Owner"), server.SignUp(t, "First")
	groupID := owner.CreateGroup(t, apimodel.GroupPrivacyPrivate)
	owner.AddMember(t, groupID, firstMember)
	server.Clock.Advance(time.Hour)
	owner.AddMember(t, groupID, server.SignUp(t, "Second"))

	deleteAccount(t, owner)

	assert.Equal(t, []string{firstMember.UserID.String()}, getOwnerIDs(t, server))
}

func TestDeletionDeletesGroupWithoutOtherActiveMembers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, applicant := server.SignUp(t, "Owner"), server.SignUp(t, "Applicant")
	groupID := owner.CreateGroup(t, apimodel.GroupPrivacyPrivate)
	applicant.JoinGroup(t, groupID)

	deleteAccount(t, owner)

	assert.Equal(t, http.StatusNotFound, applicant.Get(t, "/groups/"+groupID.String()).Status)
}

func TestDeletionKeepsGroupEvents(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewServer(t).NewActiveUserFixture(t, "Alex")

	deleteAccount(t, fixture.User)

	assert.Equal(t, http.StatusOK, fixture.Friend.Get(t, "/events/"+fixture.ResourceIDs["events"].String()).Status)
}

func createUngroupedEvent(t *testing.T, server *apitest.Server) (*apitest.Client, uuid.UUID) {
	creator := server.SignUp(t, "Creator")
	return creator, creator.CreateEvent(t, func(input *apimodel.EventInput) { input.CarLimit = new(2) }).ID
}

func TestDeletionPassesUngroupedEventToFirstAttendee(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	creator, eventID := createUngroupedEvent(t, server)
	attendee := server.SignUp(t, "Attendee")
	attendee.RSVP(t, eventID)

	deleteAccount(t, creator)

	assert.Equal(t, []string{attendee.UserID.String()}, queryStrings(t, server, "SELECT user_id::text FROM event_organizers"))
}

func TestDeletionDeletesUngroupedEventWithoutAttendees(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	creator, _ := createUngroupedEvent(t, server)

	deleteAccount(t, creator)

	assert.Empty(t, queryStrings(t, server, "SELECT title FROM events"))
}

func TestDeletionPromotesWaitlistedUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, eventID := createUngroupedEvent(t, server)
	attendee, waitlistedUser := server.SignUp(t, "Attendee"), server.SignUp(t, "Waitlisted")
	attendee.RSVP(t, eventID)
	waitlistedUser.RSVP(t, eventID)

	deleteAccount(t, attendee)

	assert.Equal(t, []string{"going"}, queryStrings(t, server, "SELECT status FROM rsvps WHERE user_id = $1", waitlistedUser.UserID))
}
