package leaderboard_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

var (
	periodQueries = []string{"period=week", "period=allTime"}
	weekStart     = time.Date(2027, time.March, 8, 0, 0, 0, 0, time.UTC)
)

func getLeaderboard(t testing.TB, user *apitest.Client, query string) apimodel.Leaderboard {
	return apitest.Decode[apimodel.Leaderboard](t, user.Get(t, "/leaderboard?"+query))
}

// listEntries returns "rank name xp" for each entry.
func listEntries(t *testing.T, user *apitest.Client, query string) []string {
	var entries []string
	for _, entry := range getLeaderboard(t, user, query).Items {
		entries = append(entries, fmt.Sprintf("%d %s %d", *entry.Rank, entry.User.DisplayName, entry.Xp))
	}
	return entries
}

// newRankedGroup gives Owner 62 XP and Member 31 XP in the current week.
func newRankedGroup(t *testing.T, privacy apimodel.GroupPrivacy) apitest.GroupFixture {
	group := apitest.NewServer(t).NewGroupFixture(t, privacy)
	group.Owner.RecordDrive(t, apitest.Drive{DistanceKm: 10})
	group.Member.RecordDrive(t, apitest.Drive{DistanceKm: 5})
	return group
}

func enableGhostMode(t *testing.T, user *apitest.Client) {
	user.SetPro(t, true)
	user.Send(t, http.MethodPatch, "/me", apimodel.UserPatch{GhostMode: new(true)}).RequireSuccess(t)
}

func TestEqualXPGivesEqualRank(t *testing.T) {
	t.Parallel()
	group := newRankedGroup(t, apimodel.GroupPrivacyPublic)
	group.Organizer.RecordDrive(t, apitest.Drive{DistanceKm: 10})

	for _, query := range append(periodQueries, "period=week&groupId="+group.GroupID.String()) {
		assert.ElementsMatch(t, []string{"1 Owner 62", "1 Organizer 62", "3 Member 31"}, listEntries(t, group.Member, query), query)
		assert.Equal(t, new(1), getLeaderboard(t, group.Organizer, query).OwnEntry.Rank, query)
		assert.Equal(t, new(3), getLeaderboard(t, group.Member, query).OwnEntry.Rank, query)
	}
}

func TestSessionCountsInUTCWeekOfItsStart(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")
	user.Send(t, http.MethodPatch, "/me", apimodel.UserPatch{TimeZone: new("Pacific/Auckland")}).RequireSuccess(t)

	user.RecordDrive(t, apitest.Drive{DistanceKm: 10, StartedAt: weekStart.Add(-time.Second)})
	user.Server.SignUp(t, "Tom").RecordDrive(t, apitest.Drive{DistanceKm: 5, StartedAt: weekStart})

	assert.Equal(t, []string{"1 Tom 31"}, listEntries(t, user, "period=week"))
	assert.Equal(t, []string{"1 Alex 62", "2 Tom 31"}, listEntries(t, user, "period=allTime"))
}

func TestWeeklyLeaderboardResetsOnMonday(t *testing.T) {
	t.Parallel()
	group := newRankedGroup(t, apimodel.GroupPrivacyPublic)

	group.Owner.Server.Clock.Advance(weekStart.AddDate(0, 0, 7).Sub(apitest.StartTime))

	actual := getLeaderboard(t, group.Owner, "period=week")
	assert.Empty(t, actual.Items)
	assert.Nil(t, actual.OwnEntry.Rank)
}

func TestDeletedSessionLeavesLeaderboards(t *testing.T) {
	t.Parallel()
	group := newRankedGroup(t, apimodel.GroupPrivacyPublic)
	session := group.Member.RecordDrive(t, apitest.Drive{DistanceKm: 10, StartedAt: weekStart})
	require.Equal(t, []string{"1 Member 93", "2 Owner 62"}, listEntries(t, group.Owner, "period=week"))

	group.Member.Send(t, http.MethodDelete, "/sessions/"+session.ID.String(), nil).RequireSuccess(t)

	for _, query := range periodQueries {
		assert.Equal(t, []string{"1 Owner 62", "2 Member 31"}, listEntries(t, group.Owner, query), query)
	}
}

func TestDeletedUserWithSeveralSessionsLeavesLeaderboard(t *testing.T) {
	t.Parallel()
	group := newRankedGroup(t, apimodel.GroupPrivacyPublic)
	group.Member.RecordDrive(t, apitest.Drive{DistanceKm: 10, StartedAt: weekStart})

	require.NoError(t, group.Member.Server.DB.DeleteUser(t.Context(), group.Member.UserID))

	assert.Equal(t, []string{"1 Owner 62"}, listEntries(t, group.Owner, "period=week"))
}

func TestGroupLeaderboardRanksActiveMembersOnly(t *testing.T) {
	t.Parallel()
	group := newRankedGroup(t, apimodel.GroupPrivacyPrivate)
	for _, user := range []*apitest.Client{group.Pending, group.Removed, group.NonMember} {
		user.RecordDrive(t, apitest.Drive{DistanceKm: 5})
	}
	group.Member.RecordDrive(t, apitest.Drive{DistanceKm: 10, StartedAt: weekStart.Add(-time.Hour)})
	groupQuery := "&groupId=" + group.GroupID.String()

	assert.Equal(t, []string{"1 Owner 62", "2 Member 31"}, listEntries(t, group.Member, "period=week"+groupQuery))
	assert.Equal(t, []string{"1 Member 93", "2 Owner 62"}, listEntries(t, group.Member, "period=allTime"+groupQuery))
}

func TestGhostModeHidesUserFromPublicLeaderboardsWithoutRankGap(t *testing.T) {
	t.Parallel()
	group := newRankedGroup(t, apimodel.GroupPrivacyPublic)

	enableGhostMode(t, group.Owner)

	for _, periodQuery := range periodQueries {
		for _, query := range []string{periodQuery, periodQuery + "&groupId=" + group.GroupID.String()} {
			assert.Equal(t, []string{"1 Member 31"}, listEntries(t, group.Member, query), query)
			assert.Equal(t, new(1), getLeaderboard(t, group.Member, query).OwnEntry.Rank, query)
		}
	}
}

func TestGhostModeDoesNotApplyInPrivateGroup(t *testing.T) {
	t.Parallel()
	group := newRankedGroup(t, apimodel.GroupPrivacyPrivate)

	enableGhostMode(t, group.Owner)

	assert.Equal(t, []string{"1 Owner 62", "2 Member 31"}, listEntries(t, group.Member, "period=week&groupId="+group.GroupID.String()))
}

func TestHiddenUserGetsRankThatTheyWouldHave(t *testing.T) {
	t.Parallel()
	group := newRankedGroup(t, apimodel.GroupPrivacyPublic)
	enableGhostMode(t, group.Member)

	actual := getLeaderboard(t, group.Member, "period=week")

	assert.True(t, actual.IsOwnEntryHidden)
	assert.Equal(t, new(2), actual.OwnEntry.Rank)
}

func TestOwnRankIsExactBeyondListedEntries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, err := server.DB.Pool.Exec(t.Context(), `
		WITH leaders AS (
			INSERT INTO users (email, password_hash, ghost_mode, xp, created_at)
			SELECT number || '@example.com', '', number <= 10, 100 + number, $1 FROM generate_series(1, 150) AS number
			RETURNING id, xp
		)
		INSERT INTO weekly_xp_totals (user_id, week_start, xp) SELECT id, $1, xp FROM leaders`, weekStart)
	require.NoError(t, err)
	user := server.SignUp(t, "Alex")
	user.RecordDrive(t, apitest.Drive{DistanceKm: 2})
	const visibleUserCount = 140

	for _, query := range periodQueries {
		actual := getLeaderboard(t, user, query)

		assert.Len(t, actual.Items, 100, query)
		assert.Equal(t, new(visibleUserCount+1), actual.OwnEntry.Rank, query)
	}
}
