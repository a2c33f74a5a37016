package livedrive_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
)

var alertLocation = &apimodel.DriverAlertLocation{Lat: 42.5, Lon: 1.5}

func buildAlertFrame(alertType apimodel.DriverAlertType) apimodel.ClientFrame {
	alert := apimodel.DriverAlertInput{ID: uuid.New(), Type: alertType, Location: alertLocation}
	return apimodel.ClientFrame{Type: apimodel.ClientFrameTypeAlert, Alert: &alert}
}

func buildClearFrame(alertFrame apimodel.ClientFrame) apimodel.ClientFrame {
	return apimodel.ClientFrame{Type: apimodel.ClientFrameTypeClearAlert, AlertID: &alertFrame.Alert.ID}
}

func (f *driveFixture) listAlerts(t *testing.T) []apimodel.DriverAlert {
	t.Helper()
	socket, snapshot := f.rejoinDrive(t, f.starter)
	f.starterSocket = socket
	return snapshot.Alerts
}

func TestResentAlertIsAcknowledgedAgainAndDeliveredOnce(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	alertFrame := buildAlertFrame(apimodel.DriverAlertTypeHelp)
	fixture.memberSocket.exchangeFrames(t, alertFrame)

	receipt := fixture.memberSocket.receiveLastFrame(t, alertFrame)

	assert.Equal(t, alertFrame.Alert.ID, receipt.AlertID)
	actual := fixture.starterSocket.exchangeFrames(t)
	require.Len(t, actual, 1)
	assert.Equal(t, []apimodel.DriverAlert{{ID: alertFrame.Alert.ID, Type: "help", SenderID: fixture.member.UserID}}, actual[0].Alerts)
}

func TestHazardKeepsLocationAcrossServerRestart(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	fixture.memberSocket.exchangeFrames(t, buildAlertFrame(apimodel.DriverAlertTypeHazard))

	fixture.server.Restart(t)

	actual := fixture.listAlerts(t)
	require.Len(t, actual, 1)
	assert.Equal(t, alertLocation, actual[0].Location)
}

func TestResendingDoesNotRaiseClearedAlert(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	alertFrame := buildAlertFrame(apimodel.DriverAlertTypeWait)

	fixture.memberSocket.exchangeFrames(t, alertFrame, buildClearFrame(alertFrame), alertFrame)

	assert.Empty(t, fixture.listAlerts(t))
}

func TestOnlyLeadClearsAlertOfAnotherUser(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	leadAlertFrame, memberAlertFrame := buildAlertFrame(apimodel.DriverAlertTypeRegroup), buildAlertFrame(apimodel.DriverAlertTypeWait)
	fixture.starterSocket.exchangeFrames(t, leadAlertFrame)

	fixture.memberSocket.exchangeFrames(t, memberAlertFrame, buildClearFrame(leadAlertFrame))
	fixture.starterSocket.exchangeFrames(t, buildClearFrame(memberAlertFrame))

	actual := fixture.listAlerts(t)
	require.Len(t, actual, 1)
	assert.Equal(t, leadAlertFrame.Alert.ID, actual[0].ID)
}

func TestRegroupAlertIsRefusedFromOtherThanLead(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)

	actual := fixture.memberSocket.receiveLastFrame(t, buildAlertFrame(apimodel.DriverAlertTypeRegroup))

	assert.Equal(t, "forbidden", actual.Code)
	assert.False(t, actual.IsTerminal)
	assert.Empty(t, fixture.listAlerts(t))
}

func TestNewAlertSupersedesSendersAlertOfSameType(t *testing.T) {
	t.Parallel()
	fixture := newGroupDrive(t)
	newFrame := buildAlertFrame(apimodel.DriverAlertTypeWait)

	fixture.memberSocket.exchangeFrames(t, buildAlertFrame(apimodel.DriverAlertTypeWait), newFrame)

	actual := fixture.listAlerts(t)
	require.Len(t, actual, 1)
	assert.Equal(t, newFrame.Alert.ID, actual[0].ID)
}
