package event_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server"
	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/app"
)

type accessLevel int

const (
	signedInLevel accessLevel = iota
	viewerLevel
	memberLevel
	organizerLevel
)

var endpoints = []struct {
	pattern       string
	requiredLevel accessLevel
	body          any
}{
	{"GET /events", signedInLevel, nil},
	{"POST /events", memberLevel, nil},
	{"GET /map-events", signedInLevel, nil},
	{"GET /groups/{id}/events", viewerLevel, nil},
	{"GET /events/{id}", viewerLevel, nil},
	{"PUT /events/{id}", organizerLevel, apitest.BuildEventInput(func(input *apimodel.EventInput) { input.Version = new(1) })},
	{"POST /events/{id}/cancel", organizerLevel, nil},
	{"GET /events/{id}/group", signedInLevel, nil},
	{"GET /events/{id}/calendar", viewerLevel, nil},
	{"PUT /events/{id}/stops", organizerLevel, apimodel.StopsUpdate{Version: 1, Stops: []apimodel.StopInput{}}},
	{"PUT /events/{id}/run-groups", organizerLevel, apimodel.RunGroupsUpdate{Version: 1, RunGroups: []apimodel.RunGroupInput{}}},
	{"POST /events/{id}/route-sheet-link", organizerLevel, nil},
	{"PUT /events/{id}/rsvp", memberLevel, apimodel.RsvpInput{}},
	{"DELETE /events/{id}/rsvp", viewerLevel, nil},
	{"PUT /events/{id}/readiness", viewerLevel, apimodel.ReadinessReport{}},
	{"DELETE /events/{id}/attendees/{userId}", organizerLevel, nil},
	{"PUT /events/{id}/attendees/{userId}/check-in", organizerLevel, nil},
	{"DELETE /events/{id}/attendees/{userId}/check-in", organizerLevel, nil},
	{"GET /events/{id}/comments", viewerLevel, nil},
	{"POST /events/{id}/comments", memberLevel, apimodel.EventCommentInput{Body: "Hello"}},
	{"DELETE /events/{id}/comments/{commentId}", organizerLevel, nil},
	{"PUT /events/{id}/comments/{commentId}/pin", organizerLevel, nil},
	{"DELETE /events/{id}/comments/{commentId}/pin", organizerLevel, nil},
}

func TestAccessTableCoversEveryEventEndpoint(t *testing.T) {
	t.Parallel()
	document, err := server.LoadOpenAPIDocument()
	require.NoError(t, err)
	var expected, actual []string
	for path, pathItem := range document.Paths.Map() {
		for method := range pathItem.Operations() {
			if strings.Contains(path, "events") && !strings.Contains(path, "live-drive") {
				expected = append(expected, method+" "+path)
			}
		}
	}
	for _, endpoint := range endpoints {
		actual = append(actual, endpoint.pattern)
	}

	assert.ElementsMatch(t, expected, actual)
}

func TestEndpointAccessByRole(t *testing.T) {
	t.Parallel()
	outsiderLevels := map[apimodel.GroupPrivacy]accessLevel{apimodel.GroupPrivacyPrivate: signedInLevel, apimodel.GroupPrivacyPublic: viewerLevel}
	for privacy, outsiderLevel := range outsiderLevels {
		t.Run(string(privacy), func(t *testing.T) {
			t.Parallel()
			testServer := apitest.NewServer(t, func(options *app.Options) { options.RateLimitMultiplier = 100 })
			group := testServer.NewGroupFixture(t, privacy)
			callEndpoint := newEndpointCaller(t, group)
			callers := []struct {
				name   string
				client *apitest.Client
				level  accessLevel
			}{
				{"owner", group.Owner, organizerLevel},
				{"organizer", group.Organizer, organizerLevel},
				{"member", group.Member, memberLevel},
				{"pending", group.Pending, outsiderLevel},
				{"removed", group.Removed, outsiderLevel},
				{"non-member", group.NonMember, outsiderLevel},
			}
			for _, endpoint := range endpoints {
				assert.Equal(t, http.StatusUnauthorized, callEndpoint(group.SignedOut, endpoint.pattern, endpoint.body), endpoint.pattern)
				for _, caller := range callers {
					actual := callEndpoint(caller.client, endpoint.pattern, endpoint.body)
					expected := getExpectedStatus(endpoint.pattern, endpoint.requiredLevel, caller.level)
					if endpoint.pattern == "PUT /events/{id}/rsvp" && caller.client == group.NonMember && privacy == apimodel.GroupPrivacyPublic {
						expected = http.StatusOK
						group.NonMember.RemoveMember(t, group.GroupID, group.NonMember)
					}
					assert.Equal(t, expected, actual, "%s as %s", endpoint.pattern, caller.name)
				}
			}
		})
	}
}

func getExpectedStatus(pattern string, requiredLevel, callerLevel accessLevel) int {
	switch {
	case callerLevel >= requiredLevel:
		return http.StatusOK
	case callerLevel < viewerLevel && pattern != "POST /events":
		return http.StatusNotFound
	default:
		return http.StatusForbidden
	}
}

// newEndpointCaller returns a function that calls an endpoint on a new event of group, and reports any success as 200.
func newEndpointCaller(t *testing.T, group apitest.GroupFixture) func(caller *apitest.Client, pattern string, body any) int {
	creator := group.Owner.Server.SignUp(t, "Creator")
	group.Owner.AddMember(t, group.GroupID, creator)
	route := creator.CreateRoute(t, apitest.BuildStraightLine(meetingPoint, 5000))
	return func(caller *apitest.Client, pattern string, body any) int {
		event := creator.CreateEvent(t, setGroup(group.GroupID), func(input *apimodel.EventInput) { input.RouteID = &route.ID })
		if pattern == "POST /events" {
			body = apitest.BuildEventInput(setGroup(group.GroupID))
		}
		method, path, _ := strings.Cut(strings.NewReplacer(
			"/map-events", mapEventsPath,
			"/groups/{id}", "/groups/"+group.GroupID.String(),
			"/events/{id}/comments/{commentId}", createComment(t, creator, event.ID, "Bring a radio"),
			"{id}", event.ID.String(),
			"{userId}", creator.UserID.String(),
		).Replace(pattern), " ")
		if status := caller.Send(t, method, path, body).Status; status >= http.StatusMultipleChoices {
			return status
		}
		return http.StatusOK
	}
}
