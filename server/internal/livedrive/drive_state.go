package livedrive

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
)

type userSet map[uuid.UUID]bool

type participant struct {
	apimodel.Participant
	authTokenID *uuid.UUID
	isJoined    bool
	isAdmitted  bool
}

// driveState is an immutable copy of a running drive's rows.
type driveState struct {
	drive        database.ListLiveDrivesByIDRow
	participants map[uuid.UUID]participant
	// roster holds the participants that clients are shown, in the order in which they joined.
	roster []apimodel.Participant
	// hiddenUsers holds, by viewer, the users on the other side of a block.
	hiddenUsers map[uuid.UUID]userSet
	alerts      []apimodel.DriverAlert
}

// checkDevice returns why device is not in the drive, or nil.
func (d *driveState) checkDevice(device Device) *apperror.Error {
	participant, exists := d.participants[device.UserID]
	switch {
	case !exists:
		return errNoAccess
	case participant.authTokenID == nil:
		return errTokenRevoked
	case *participant.authTokenID != device.AuthTokenID:
		return errDeviceReplaced
	case participant.isJoined:
		return nil
	case participant.isAdmitted:
		return errNotJoined
	default:
		return errRemoved
	}
}

// loadDriveState fails with an apperror.Error if the drive is not running.
func loadDriveState(ctx context.Context, queries *database.Queries, driveID uuid.UUID) (*driveState, error) {
	drives, err := queries.ListLiveDrivesByID(ctx, []uuid.UUID{driveID})
	if err != nil {
		return nil, fmt.Errorf("get live drive %s: %w", driveID, err)
	}
	if len(drives) == 0 {
		return nil, errNoAccess
	}
	drive := drives[0]
	if drive.EndedAt != nil || (drive.GroupID == nil && drive.EventID == nil) {
		return nil, errEnded
	}
	if drive.EventCancelledAt != nil {
		return nil, errEventCancelled
	}
	state := &driveState{drive: drive, participants: map[uuid.UUID]participant{}, hiddenUsers: map[uuid.UUID]userSet{}}
	ineligibleUserIDs, err := state.loadParticipants(ctx, queries)
	if err != nil {
		return nil, fmt.Errorf("load participants of live drive %s: %w", driveID, err)
	}
	if len(ineligibleUserIDs) > 0 {
		removal := database.DetachParticipantsParams{LiveDriveID: driveID, UserIds: ineligibleUserIDs, RevokesAdmission: true}
		if err := queries.DetachParticipants(ctx, removal); err != nil {
			return nil, fmt.Errorf("remove ineligible participants of live drive %s: %w", driveID, err)
		}
		return loadDriveState(ctx, queries, driveID)
	}
	if err := state.loadHiddenUsers(ctx, queries); err != nil {
		return nil, fmt.Errorf("load blocks in live drive %s: %w", driveID, err)
	}
	if err := state.loadAlerts(ctx, queries); err != nil {
		return nil, fmt.Errorf("load alerts of live drive %s: %w", driveID, err)
	}
	return state, nil
}

// loadParticipants returns the participants who have lost their access and are still to be removed.
func (d *driveState) loadParticipants(ctx context.Context, queries *database.Queries) ([]uuid.UUID, error) {
	rows, err := queries.ListParticipants(ctx, d.drive.ID)
	if err != nil {
		return nil, err
	}
	grants, err := queries.ListLiveDriveAccess(ctx, d.drive.ID)
	if err != nil {
		return nil, err
	}
	canManageByUserID := map[uuid.UUID]bool{}
	for _, grant := range grants {
		canManageByUserID[grant.UserID] = grant.CanManage
	}
	var ineligibleUserIDs []uuid.UUID
	for _, row := range rows {
		canManage, hasAccess := canManageByUserID[row.UserID]
		if !hasAccess && (row.IsJoined || row.IsAdmitted) {
			ineligibleUserIDs = append(ineligibleUserIDs, row.UserID)
		}
		participant := d.convertParticipant(row, canManage)
		d.participants[row.UserID] = participant
		if row.IsJoined || participant.Status != apimodel.ParticipantStatusWaiting {
			d.roster = append(d.roster, participant.Participant)
		}
	}
	return ineligibleUserIDs, nil
}

func (d *driveState) convertParticipant(row database.ListParticipantsRow, canManage bool) participant {
	role := (*apimodel.RunGroupRole)(row.RunGroupRole)
	// The starter leads the cars that are in no run group.
	if row.RunGroupID == nil && hasID(d.drive.StarterID, row.UserID) {
		role = new(apimodel.RunGroupRoleLead)
	}
	return participant{
		Participant: apimodel.Participant{
			User:       apimodel.UserSummary{ID: row.UserID, DisplayName: row.DisplayName, AvatarURL: row.AvatarURL},
			Status:     apimodel.ParticipantStatus(row.Status),
			HasArrived: row.CheckedInAt != nil,
			CanManage:  canManage,
			CarLabel:   row.CarModel,
			RunGroupID: row.RunGroupID,
			Role:       role,
		},
		authTokenID: row.AuthTokenID,
		isJoined:    row.IsJoined,
		isAdmitted:  row.IsAdmitted,
	}
}

func (d *driveState) loadHiddenUsers(ctx context.Context, queries *database.Queries) error {
	rows, err := queries.ListHiddenParticipants(ctx, d.drive.ID)
	for _, row := range rows {
		if d.hiddenUsers[row.ViewerID] == nil {
			d.hiddenUsers[row.ViewerID] = userSet{}
		}
		d.hiddenUsers[row.ViewerID][row.HiddenUserID] = true
	}
	return err
}

func (d *driveState) loadAlerts(ctx context.Context, queries *database.Queries) error {
	rows, err := queries.ListDriverAlerts(ctx, d.drive.ID)
	if err != nil {
		return err
	}
	for _, row := range rows {
		alert := apimodel.DriverAlert{ID: row.ID, Type: apimodel.DriverAlertType(row.Type), SenderID: row.SenderID}
		if err := json.Unmarshal(row.Location, &alert.Location); err != nil {
			return err
		}
		d.alerts = append(d.alerts, alert)
	}
	return nil
}

func hasID(optionalID *uuid.UUID, id uuid.UUID) bool {
	return optionalID != nil && *optionalID == id
}
