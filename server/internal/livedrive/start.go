package livedrive

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/notification"
)

// StartDrive starts the drive of a group or an event, or returns the one that is running.
func (s *Service) StartDrive(ctx context.Context, userID uuid.UUID, input apimodel.LiveDriveInput) (apimodel.LiveDrive, error) {
	var drive apimodel.LiveDrive
	if (input.GroupID == nil) == (input.EventID == nil) {
		return drive, apperror.New(apperror.Invalid, "invalid_request", "exactly one of groupId and eventId is required")
	}
	targetID := *cmp.Or(input.EventID, input.GroupID)
	authorizeStart := authorizeGroupStart
	if input.EventID != nil {
		authorizeStart = authorizeEventStart
	}
	err := s.db.RunTransaction(ctx, func(queries *database.Queries) error {
		parameters, err := authorizeStart(ctx, queries, userID, targetID)
		if err != nil {
			return err
		}
		parameters.StarterID, parameters.StartedAt = &userID, s.clock.Now()
		createdCount, err := queries.CreateLiveDrive(ctx, parameters)
		if err != nil {
			return fmt.Errorf("create live drive for %s: %w", targetID, err)
		}
		driveID, err := getRunningDriveID(ctx, queries, targetID)
		if err != nil {
			return err
		}
		if drive, err = getDrive(ctx, queries, userID, driveID); err != nil || createdCount == 0 {
			return err
		}
		return s.notifyStart(ctx, queries, userID, drive)
	})
	return drive, err
}

func authorizeGroupStart(ctx context.Context, queries *database.Queries, userID, groupID uuid.UUID) (database.CreateLiveDriveParams, error) {
	parameters := database.CreateLiveDriveParams{GroupID: &groupID}
	privacy, err := queries.GetGroupLiveDriveTarget(ctx, database.GetGroupLiveDriveTargetParams{GroupID: groupID, UserID: userID})
	if database.IsNoRows(err) {
		return parameters, apperror.NewNotFound("group", groupID)
	}
	if err != nil {
		return parameters, fmt.Errorf("get group %s: %w", groupID, err)
	}
	parameters.WasGroupPublic = privacy == string(apimodel.GroupPrivacyPublic)
	return parameters, nil
}

func authorizeEventStart(ctx context.Context, queries *database.Queries, userID, eventID uuid.UUID) (database.CreateLiveDriveParams, error) {
	event, err := queries.GetEventLiveDriveTarget(ctx, database.GetEventLiveDriveTargetParams{EventID: eventID, UserID: userID})
	parameters := database.CreateLiveDriveParams{EventID: &eventID, GroupID: event.GroupID}
	switch {
	case database.IsNoRows(err):
		return parameters, apperror.NewNotFound("event", eventID)
	case err != nil:
		return parameters, fmt.Errorf("get event %s: %w", eventID, err)
	case !event.IsOrganizer:
		return parameters, apperror.New(apperror.Forbidden, "forbidden", "only an organizer can start the drive of event %s", eventID)
	case event.CancelledAt != nil:
		return parameters, apperror.New(apperror.Conflict, "event_cancelled", "event %s is cancelled", eventID)
	}
	return parameters, nil
}

// getRunningDriveID returns the running drive of the group or event targetID.
func getRunningDriveID(ctx context.Context, queries *database.Queries, targetID uuid.UUID) (uuid.UUID, error) {
	driveID, err := queries.GetRunningLiveDriveID(ctx, targetID)
	if database.IsNoRows(err) {
		return uuid.Nil, errNoAccess
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("get running live drive of %s: %w", targetID, err)
	}
	return driveID, nil
}

func (s *Service) notifyStart(ctx context.Context, queries *database.Queries, starterID uuid.UUID, drive apimodel.LiveDrive) error {
	grants, err := queries.ListLiveDriveAccess(ctx, drive.ID)
	if err != nil {
		return fmt.Errorf("list access to live drive %s: %w", drive.ID, err)
	}
	starter, err := queries.GetUser(ctx, starterID)
	if err != nil {
		return fmt.Errorf("get user %s: %w", starterID, err)
	}
	message := notification.Notification{
		Kind: apimodel.NotificationKindLiveDriveStarted, GroupID: drive.GroupID, EventID: drive.EventID, Subject: drive.Title,
	}
	if !starter.GhostMode {
		message.ActorID = &starterID
	}
	for _, grant := range grants {
		if grant.UserID != starterID {
			message.RecipientIDs = append(message.RecipientIDs, grant.UserID)
		}
	}
	return s.notifier.Send(ctx, queries, message)
}
