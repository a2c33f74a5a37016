package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/geo"
)

func sendReport(t *testing.T, reporter *apitest.Client, targetType apimodel.ReportTargetType, targetID uuid.UUID) apitest.Response {
	return reporter.Send(t, http.MethodPost, "/reports", apimodel.ReportInput{
		TargetType: targetType, TargetID: targetID, Reason: apimodel.ReportReasonSpam, Note: new("Adverts\r\nReason: other"),
	})
}

func receiveReportText(t *testing.T, server *apitest.Server) string {
	messages := server.ReceiveMail(t, server.Options.Config.OperatorEmail)
	require.Len(t, messages, 1)
	return messages[0].Text
}

func createRoute(t *testing.T, owner *apitest.Client) uuid.UUID {
	return owner.CreateRoute(t, apitest.BuildStraightLine(geo.Point{42.5, 1.5}, 5000)).ID
}

func TestReportMailsContentAndAuthorToOperator(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	routeID := createRoute(t, fixture.Owner)
	fixture.Owner.UpdateRoute(t, routeID, apimodel.RoutePatch{IsPublic: new(true)})
	testCases := map[apimodel.ReportTargetType]struct {
		targetID        uuid.UUID
		expectedContent string
	}{
		apimodel.ReportTargetTypeUser:    {fixture.Owner.UserID, "Owner"},
		apimodel.ReportTargetTypeGroup:   {fixture.GroupID, apitest.GroupDescription},
		apimodel.ReportTargetTypeEvent:   {fixture.eventID, apitest.BuildEventInput().Title},
		apimodel.ReportTargetTypeRoute:   {routeID, fixture.Member.GetRoute(t, routeID).Line.Name},
		apimodel.ReportTargetTypeComment: {fixture.postComment(t, fixture.Owner), commentBody},
	}
	for targetType, testCase := range testCases {
		t.Run(string(targetType), func(t *testing.T) {
			sendReport(t, fixture.Member, targetType, testCase.targetID).RequireSuccess(t)

			actual := receiveReportText(t, fixture.Owner.Server)
			assert.Contains(t, actual, "> "+testCase.expectedContent)
			assert.Contains(t, actual, "Author's user id: "+fixture.Owner.UserID.String())
		})
	}
}

func TestReportQuotesEveryLineOfNote(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	sendReport(t, server.SignUp(t, "Alex"), apimodel.ReportTargetTypeUser, server.SignUp(t, "Tom").UserID).RequireSuccess(t)

	assert.Contains(t, receiveReportText(t, server), "> Adverts\n> Reason: other")
}

func TestReportRefusesContentThatReporterCannotSee(t *testing.T) {
	t.Parallel()
	fixture := newEventFixture(t)
	targetIDsByType := map[apimodel.ReportTargetType]uuid.UUID{
		apimodel.ReportTargetTypeUser:    uuid.New(),
		apimodel.ReportTargetTypeEvent:   fixture.eventID,
		apimodel.ReportTargetTypeRoute:   createRoute(t, fixture.Owner),
		apimodel.ReportTargetTypeComment: fixture.postComment(t, fixture.Owner),
	}

	for targetType, targetID := range targetIDsByType {
		assert.Equal(t, http.StatusNotFound, sendReport(t, fixture.NonMember, targetType, targetID).Status, targetType)
	}
}
