package profile_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func getProfile(t *testing.T, viewer, user *apitest.Client) apimodel.Profile {
	return apitest.Decode[apimodel.Profile](t, viewer.Get(t, "/users/"+user.UserID.String()))
}

func listUnlockedCodes(profile apimodel.Profile) []apimodel.AchievementCode {
	var codes []apimodel.AchievementCode
	for _, achievement := range profile.Achievements {
		if achievement.UnlockedAt != nil {
			codes = append(codes, achievement.Code)
		}
	}
	return codes
}

func TestProfileCountsOwnActivity(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewActiveUserFixture(t, "Alex").User

	actual := getProfile(t, user, user).Counters

	assert.InDelta(t, 40, actual.DistanceKm, 0.1)
	assert.Equal(t, apimodel.ProfileCounters{DriveCount: 1, DistanceKm: actual.DistanceKm, RouteCount: 1, CarCount: 1, GroupCount: 1}, actual)
}

func TestProfileHidesPrivateGroupsFromOtherUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignUp(t, "Alex")
	user.CreateGroup(t, apimodel.GroupPrivacyPrivate)

	assert.Zero(t, getProfile(t, server.SignUp(t, "Tom"), user).Counters.GroupCount)
}

func TestProfileOmitsEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignUp(t, "Alex")

	response := server.SignUp(t, "Tom").Get(t, "/users/"+user.UserID.String())

	response.RequireSuccess(t)
	assert.NotContains(t, string(response.Body), user.Email)
}

func TestAchievementsUnlockAtTheirTargets(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewActiveUserFixture(t, "Alex").User

	actual := listUnlockedCodes(getProfile(t, user, user))

	assert.Equal(t, []apimodel.AchievementCode{"firstDrive", "joinedGroup", "organizedEvent"}, actual)
}

func TestAchievementOutlastsItsCause(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")
	session := user.RecordDrive(t, apitest.Drive{DistanceKm: 2})
	getProfile(t, user, user)

	user.Send(t, http.MethodDelete, "/sessions/"+session.ID.String(), nil).RequireSuccess(t)

	assert.Contains(t, listUnlockedCodes(getProfile(t, user, user)), apimodel.AchievementCodeFirstDrive)
}

func TestRallyProStartsAtLevelTwenty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignUp(t, "Alex")
	for totalXP, expected := range map[int]bool{36_099: false, 36_100: true} {
		_, err := server.DB.Pool.Exec(t.Context(), "UPDATE users SET xp = $1", totalXP)
		require.NoError(t, err)

		assert.Equal(t, expected, getProfile(t, user, user).IsRallyPro, "totalXP %d", totalXP)
	}
}
