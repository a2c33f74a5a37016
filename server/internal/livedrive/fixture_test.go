package livedrive_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/geo"
)

const frameTimeout = 30 * time.Second

// serverFrame has the fields of every frame type.
type serverFrame struct {
	apimodel.SnapshotFrame
	Code       string    `json:"code"`
	IsTerminal bool      `json:"isTerminal"`
	AlertID    uuid.UUID `json:"alertId"`
}

type testSocket struct {
	*websocket.Conn
}

func dialSocket(user *apitest.Client) (*websocket.Conn, *http.Response, error) {
	url := strings.Replace(user.Server.URL, "http", "ws", 1) + "/live"
	return websocket.DefaultDialer.Dial(url, http.Header{"Authorization": {"Bearer " + user.Token}, "Origin": {apitest.PublicBaseURL}})
}

func openSocket(t *testing.T, user *apitest.Client) testSocket {
	t.Helper()
	connection, response, err := dialSocket(user)
	require.NoError(t, err)
	response.Body.Close()
	t.Cleanup(func() { connection.Close() })
	return testSocket{connection}
}

// exchangeFrames sends frames and returns every frame that the server queued before it finished handling them.
func (s testSocket) exchangeFrames(t *testing.T, frames ...apimodel.ClientFrame) []serverFrame {
	t.Helper()
	for _, frame := range append(frames, apimodel.ClientFrame{Type: apimodel.ClientFrameTypeHeartbeat}) {
		require.NoError(t, s.WriteJSON(frame))
	}
	require.NoError(t, s.SetReadDeadline(time.Now().Add(frameTimeout)))
	var receivedFrames []serverFrame
	for {
		var frame serverFrame
		require.NoError(t, s.ReadJSON(&frame))
		if frame.Type == "heartbeat" {
			return receivedFrames
		}
		receivedFrames = append(receivedFrames, frame)
	}
}

// receiveLastFrame is exchangeFrames for when at least one frame is expected.
func (s testSocket) receiveLastFrame(t *testing.T, frames ...apimodel.ClientFrame) serverFrame {
	t.Helper()
	receivedFrames := s.exchangeFrames(t, frames...)
	require.NotEmpty(t, receivedFrames)
	return receivedFrames[len(receivedFrames)-1]
}

// readUntilClosed returns the error that ends the connection.
func (s testSocket) readUntilClosed(t *testing.T) error {
	t.Helper()
	require.NoError(t, s.SetReadDeadline(time.Now().Add(frameTimeout)))
	for {
		if _, _, err := s.ReadMessage(); err != nil {
			require.NotContains(t, err.Error(), "timeout")
			return err
		}
	}
}

func buildPositionFrame(lat float64, overrides ...func(position *apimodel.LivePositionInput)) apimodel.ClientFrame {
	position := apimodel.LivePositionInput{Lat: lat, Lon: 1.5, SpeedKmh: 50}
	for _, override := range overrides {
		override(&position)
	}
	return apimodel.ClientFrame{Type: apimodel.ClientFrameTypePosition, Position: &position}
}

func findParticipant(t *testing.T, frame serverFrame, user *apitest.Client) apimodel.Participant {
	t.Helper()
	index := slices.IndexFunc(frame.Participants, func(participant apimodel.Participant) bool { return participant.User.ID == user.UserID })
	require.GreaterOrEqual(t, index, 0, "frame %+v does not list user %s", frame, user.UserID)
	return frame.Participants[index]
}

// driveFixture is a running drive that its starter, who owns the group, and one member have joined.
type driveFixture struct {
	server        *apitest.Server
	groupID       uuid.UUID
	eventID       uuid.UUID
	drive         apimodel.LiveDrive
	starter       *apitest.Client
	member        *apitest.Client
	starterSocket testSocket
	memberSocket  testSocket
}

func newGroupFixture(t *testing.T) *driveFixture {
	t.Helper()
	server := apitest.NewServer(t)
	fixture := &driveFixture{server: server, starter: server.SignUp(t, "Alex"), member: server.SignUp(t, "Priya")}
	fixture.groupID = fixture.starter.CreateGroup(t, apimodel.GroupPrivacyPublic)
	fixture.member.JoinGroup(t, fixture.groupID)
	return fixture
}

func newGroupDrive(t *testing.T) *driveFixture {
	t.Helper()
	fixture := newGroupFixture(t)
	fixture.startAndJoin(t, apimodel.LiveDriveInput{GroupID: &fixture.groupID})
	return fixture
}

func newEventDrive(t *testing.T, overrides ...func(input *apimodel.EventInput)) *driveFixture {
	t.Helper()
	fixture := newGroupFixture(t)
	route := fixture.starter.CreateRoute(t, apitest.BuildStraightLine(geo.Point{42.556, 1.533}, 10_000))
	setGroupAndRoute := func(input *apimodel.EventInput) { input.GroupID, input.RouteID = &fixture.groupID, &route.ID }
	fixture.eventID = fixture.starter.CreateEvent(t, slices.Insert(overrides, 0, setGroupAndRoute)...).ID
	fixture.member.RSVP(t, fixture.eventID)
	fixture.startAndJoin(t, apimodel.LiveDriveInput{EventID: &fixture.eventID})
	return fixture
}

func startDrive(t *testing.T, user *apitest.Client, input apimodel.LiveDriveInput) apimodel.LiveDrive {
	t.Helper()
	return apitest.Decode[apimodel.LiveDrive](t, user.Send(t, http.MethodPost, "/live-drives", input))
}

func (f *driveFixture) startAndJoin(t *testing.T, input apimodel.LiveDriveInput) {
	t.Helper()
	f.drive = startDrive(t, f.starter, input)
	f.server.Clock.Advance(time.Minute)
	f.starterSocket, _ = f.joinDrive(t, f.starter)
	f.memberSocket, _ = f.joinDrive(t, f.member)
	f.starterSocket.exchangeFrames(t)
}

// joinDrive returns a new socket of user and the answer to its join frame.
func (f *driveFixture) joinDrive(t *testing.T, user *apitest.Client) (testSocket, serverFrame) {
	t.Helper()
	socket := openSocket(t, user)
	return socket, socket.receiveLastFrame(t, apimodel.ClientFrame{Type: apimodel.ClientFrameTypeJoin, GroupID: f.drive.GroupID, EventID: f.drive.EventID})
}

// rejoinDrive returns a new socket of user and the answer to its rejoin frame.
func (f *driveFixture) rejoinDrive(t *testing.T, user *apitest.Client) (testSocket, serverFrame) {
	t.Helper()
	socket := openSocket(t, user)
	return socket, socket.receiveLastFrame(t, apimodel.ClientFrame{Type: apimodel.ClientFrameTypeRejoin, LiveDriveID: &f.drive.ID})
}

// addLateUser returns a user who joins the group, and the event if there is one, after the drive began.
func (f *driveFixture) addLateUser(t *testing.T, displayName string) *apitest.Client {
	t.Helper()
	user := f.server.SignUp(t, displayName)
	user.JoinGroup(t, f.groupID)
	if f.drive.EventID != nil {
		user.RSVP(t, f.eventID)
	}
	return user
}

// addParticipant returns the socket of a late user who has joined the drive and been admitted.
func (f *driveFixture) addParticipant(t *testing.T, displayName string) testSocket {
	t.Helper()
	user := f.addLateUser(t, displayName)
	socket, _ := f.joinDrive(t, user)
	f.starter.Send(t, http.MethodPost, f.getParticipantPath(user)+"/admit", nil).RequireSuccess(t)
	socket.exchangeFrames(t)
	return socket
}

func (f *driveFixture) getDrivePath() string {
	return "/live-drives/" + f.drive.ID.String()
}

func (f *driveFixture) getParticipantPath(user *apitest.Client) string {
	return f.getDrivePath() + "/participants/" + user.UserID.String()
}

func (f *driveFixture) endDrive(t *testing.T) {
	t.Helper()
	f.starter.Send(t, http.MethodPost, f.getDrivePath()+"/end", nil).RequireSuccess(t)
}

// relayFrames sends frames from sender, flushes, and returns the position frames that receiver gets.
func (f *driveFixture) relayFrames(t *testing.T, sender, receiver testSocket, frames ...apimodel.ClientFrame) []serverFrame {
	t.Helper()
	sender.exchangeFrames(t, frames...)
	f.server.RunJobs(t)
	return slices.DeleteFunc(receiver.exchangeFrames(t), func(frame serverFrame) bool { return len(frame.Positions) == 0 })
}

// relayToStarter returns the one position frame that the member's frames cause.
func (f *driveFixture) relayToStarter(t *testing.T, frames ...apimodel.ClientFrame) serverFrame {
	t.Helper()
	receivedFrames := f.relayFrames(t, f.memberSocket, f.starterSocket, frames...)
	require.Len(t, receivedFrames, 1)
	return receivedFrames[0]
}
