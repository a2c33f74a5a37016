package group_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server"
	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/app"
)

var callerNames = [...]string{"owner", "organizer", "member", "pending", "removed", "non-member", "signed-out"}

// statuses holds the expected HTTP status for each of callerNames.
type statuses [len(callerNames)]int

type accessCase struct {
	// request is "METHOD path". {member}, {organizer} and {requester} stand for users other than the callers.
	request        string
	body           any
	inPrivateGroup statuses
	inPublicGroup  statuses
}

var (
	groupInput    = map[string]string{"name": "Night Owls", "privacy": "private"}
	organizerRole = map[string]string{"role": "organizer"}
	ownerRole     = map[string]string{"role": "owner"}
)

var accessCases = []accessCase{
	{"GET /groups", nil, statuses{200, 200, 200, 200, 200, 200, 401}, statuses{200, 200, 200, 200, 200, 200, 401}},
	{"GET /me/groups", nil, statuses{200, 200, 200, 200, 200, 200, 401}, statuses{200, 200, 200, 200, 200, 200, 401}},
	{"GET /groups/{id}", nil, statuses{200, 200, 200, 200, 200, 200, 401}, statuses{200, 200, 200, 200, 200, 200, 401}},
	{"GET /groups/{id}/events", nil, statuses{200, 200, 200, 404, 404, 404, 401}, statuses{200, 200, 200, 200, 200, 200, 401}},
	{"GET /groups/{id}/members", nil, statuses{200, 200, 200, 404, 404, 404, 401}, statuses{200, 200, 200, 200, 200, 200, 401}},
	{"GET /groups/{id}/members?status=pending", nil, statuses{200, 200, 403, 404, 404, 404, 401}, statuses{200, 200, 403, 403, 403, 403, 401}},
	{"GET /leaderboard?period=week&groupId={id}", nil, statuses{200, 200, 200, 404, 404, 404, 401}, statuses{200, 200, 200, 200, 200, 200, 401}},
	{"GET /g/{id}", nil, statuses{200, 200, 200, 200, 200, 200, 200}, statuses{200, 200, 200, 200, 200, 200, 200}},
	{"POST /groups", groupInput, statuses{201, 201, 201, 201, 201, 201, 401}, statuses{201, 201, 201, 201, 201, 201, 401}},
	{"PATCH /groups/{id}", groupInput, statuses{200, 403, 403, 404, 404, 404, 401}, statuses{200, 403, 403, 403, 403, 403, 401}},
	{"DELETE /groups/{id}", nil, statuses{204, 403, 403, 404, 404, 404, 401}, statuses{204, 403, 403, 403, 403, 403, 401}},
	{"POST /groups/{id}/join", nil, statuses{200, 200, 200, 200, 200, 200, 401}, statuses{200, 200, 200, 200, 200, 200, 401}},
	{"POST /groups/{id}/members/{requester}/approve", nil, statuses{200, 200, 403, 404, 404, 404, 401}, statuses{200, 200, 403, 403, 403, 403, 401}},
	{"POST /groups/{id}/members/{self}/approve", nil, statuses{200, 200, 403, 404, 404, 404, 401}, statuses{200, 200, 403, 403, 403, 403, 401}},
	{"POST /groups/{id}/members/{requester}/decline", nil, statuses{204, 204, 403, 404, 404, 404, 401}, statuses{204, 204, 403, 403, 403, 403, 401}},
	{"DELETE /groups/{id}/members/{requester}", nil, statuses{204, 204, 403, 404, 404, 404, 401}, statuses{204, 204, 403, 403, 403, 403, 401}},
	{"DELETE /groups/{id}/members/{member}", nil, statuses{204, 204, 403, 404, 404, 404, 401}, statuses{204, 204, 403, 403, 403, 403, 401}},
	{"DELETE /groups/{id}/members/{organizer}", nil, statuses{204, 403, 403, 404, 404, 404, 401}, statuses{204, 403, 403, 403, 403, 403, 401}},
	{"DELETE /groups/{id}/members/{owner}", nil, statuses{409, 403, 403, 404, 404, 404, 401}, statuses{409, 403, 403, 403, 403, 403, 401}},
	{"DELETE /groups/{id}/members/{self}", nil, statuses{409, 204, 204, 204, 404, 404, 401}, statuses{409, 204, 204, 204, 404, 404, 401}},
	{"PUT /groups/{id}/members/{member}/role", organizerRole, statuses{200, 403, 403, 404, 404, 404, 401}, statuses{200, 403, 403, 403, 403, 403, 401}},
	{"PUT /groups/{id}/members/{requester}/role", ownerRole, statuses{404, 403, 403, 404, 404, 404, 401}, statuses{404, 403, 403, 403, 403, 403, 401}},
	{"PUT /groups/{id}/members/{self}/role", organizerRole, statuses{409, 403, 403, 404, 404, 404, 401}, statuses{409, 403, 403, 403, 403, 403, 401}},
}

// accessFixture adds the users on whom the callers act.
type accessFixture struct {
	apitest.GroupFixture
	privacy                                        apimodel.GroupPrivacy
	targetMember, targetOrganizer, targetRequester *apitest.Client
}

func newAccessFixture(t *testing.T, privacy apimodel.GroupPrivacy) *accessFixture {
	testServer := apitest.NewServer(t, func(options *app.Options) { options.RateLimitMultiplier = 10 })
	fixture := &accessFixture{
		GroupFixture:    testServer.NewGroupFixture(t, privacy),
		privacy:         privacy,
		targetMember:    testServer.SignUp(t, "Target member"),
		targetOrganizer: testServer.SignUp(t, "Target organizer"),
		targetRequester: testServer.SignUp(t, "Target requester"),
	}
	fixture.addTargets(t)
	return fixture
}

func (f *accessFixture) addTargets(t *testing.T) {
	f.Owner.AddMember(t, f.GroupID, f.targetMember)
	f.Owner.AddOrganizer(t, f.GroupID, f.targetOrganizer)
	f.Owner.AddRequester(t, f.GroupID, f.targetRequester)
}

// sendRequest replaces the group after a successful write, so that each request meets the initial state.
func (f *accessFixture) sendRequest(t *testing.T, caller *apitest.Client, testCase accessCase) apitest.Response {
	method, path, _ := strings.Cut(testCase.request, " ")
	response := caller.Send(t, method, strings.NewReplacer(
		"{id}", f.GroupID.String(),
		"{self}", caller.UserID.String(),
		"{owner}", f.Owner.UserID.String(),
		"{member}", f.targetMember.UserID.String(),
		"{organizer}", f.targetOrganizer.UserID.String(),
		"{requester}", f.targetRequester.UserID.String(),
	).Replace(path), testCase.body)
	if method != http.MethodGet && response.Status < http.StatusBadRequest {
		f.GroupFixture = f.WithNewGroup(t, f.privacy)
		f.addTargets(t)
	}
	return response
}

func (f *accessFixture) listCallers() [len(callerNames)]*apitest.Client {
	return [...]*apitest.Client{f.Owner, f.Organizer, f.Member, f.Pending, f.Removed, f.NonMember, f.SignedOut}
}

func TestAccessToPublicGroup(t *testing.T) {
	t.Parallel()
	fixture := newAccessFixture(t, apimodel.GroupPrivacyPublic)
	for _, testCase := range accessCases {
		t.Run(testCase.request, func(t *testing.T) {
			for index, caller := range fixture.listCallers() {
				assert.Equal(t, testCase.inPublicGroup[index], fixture.sendRequest(t, caller, testCase).Status, callerNames[index])
			}
		})
	}
}

func TestAccessToPrivateGroup(t *testing.T) {
	t.Parallel()
	fixture := newAccessFixture(t, apimodel.GroupPrivacyPrivate)
	for _, testCase := range accessCases {
		t.Run(testCase.request, func(t *testing.T) {
			for index, caller := range fixture.listCallers() {
				assert.Equal(t, testCase.inPrivateGroup[index], fixture.sendRequest(t, caller, testCase).Status, callerNames[index])
			}
		})
	}
}

func TestNoEndpointRevealsPrivateGroupToNonMember(t *testing.T) {
	t.Parallel()
	fixture := newAccessFixture(t, apimodel.GroupPrivacyPrivate)
	for _, testCase := range accessCases {
		for _, caller := range []*apitest.Client{fixture.Pending, fixture.Removed, fixture.NonMember, fixture.SignedOut} {
			actual := string(fixture.sendRequest(t, caller, testCase).Body)

			assert.NotContains(t, actual, apitest.GroupDescription, testCase.request)
			assert.NotContains(t, actual, fixture.Owner.UserID.String(), testCase.request)
		}
	}
}

func TestAccessCasesCoverEveryGroupOperation(t *testing.T) {
	t.Parallel()
	document, err := server.LoadOpenAPIDocument()
	require.NoError(t, err)
	userPlaceholders := strings.NewReplacer("{member}", "{userId}", "{requester}", "{userId}")

	for path, pathItem := range document.Paths.Map() {
		for method := range pathItem.Operations() {
			isCovered := slices.ContainsFunc(accessCases, func(testCase accessCase) bool {
				return userPlaceholders.Replace(testCase.request) == method+" "+path
			})
			assert.True(t, isCovered || !strings.Contains(path, "/groups"), "%s %s is missing from accessCases", method, path)
		}
	}
}
