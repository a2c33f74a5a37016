package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/geo"
)

// ActiveUserFixture is a user who has used every feature, together with a friend.
type ActiveUserFixture struct {
	User   *Client
	Friend *Client
	// ResourceIDs holds one resource of the user by the name of its collection in the API's paths.
	ResourceIDs map[string]uuid.UUID
}

// NewActiveUserFixture creates an ActiveUserFixture.
func (s *Server) NewActiveUserFixture(t testing.TB, displayName string) ActiveUserFixture {
	t.Helper()
	user, friend := s.SignUp(t, displayName), s.SignUp(t, "Friend")
	create := func(path string, body any) uuid.UUID {
		return Decode[struct{ ID uuid.UUID }](t, user.Send(t, http.MethodPost, path, body)).ID
	}
	user.Send(t, http.MethodPatch, "/me", map[string]any{"avatarUrl": user.UploadPhoto(t)}).RequireSuccess(t)
	carID := create("/cars", apimodel.CarInput{
		Make: "Mazda", Model: "MX-5", Year: 2019, PhotoUrls: []string{user.UploadPhoto(t)},
		Modifications: []apimodel.ModificationInput{{Name: "Coilovers", Category: apimodel.ModificationCategorySuspension}},
	})
	routeID := user.CreateRoute(t, BuildStraightLine(geo.Point{42.5, 1.5}, 40_000)).ID
	user.UpdateRoute(t, routeID, apimodel.RoutePatch{IsPublic: new(true)})
	groupID := user.CreateGroup(t, apimodel.GroupPrivacyPrivate)
	user.AddMember(t, groupID, friend)
	eventID := user.CreateEvent(t, func(input *apimodel.EventInput) {
		input.GroupID, input.RouteID, input.CoverURL = &groupID, &routeID, new(user.UploadPhoto(t))
	}).ID
	friend.SaveRSVP(t, eventID, apimodel.RsvpInput{PhoneNumber: "+376 555 010", PhoneViewerIds: []uuid.UUID{user.UserID}})

	return ActiveUserFixture{User: user, Friend: friend, ResourceIDs: map[string]uuid.UUID{
		"cars":        carID,
		"routes":      routeID,
		"groups":      groupID,
		"events":      eventID,
		"users":       user.UserID,
		"sessions":    user.RecordDrive(t, Drive{DistanceKm: 40, CarID: &carID}).ID,
		"comments":    create("/events/"+eventID.String()+"/comments", map[string]any{"body": "Bring a full tank"}),
		"live-drives": create("/live-drives", map[string]any{"groupId": groupID}),
	}}
}
