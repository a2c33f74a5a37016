package event

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/usertext"
)

// ReplaceRunGroups replaces an event's run groups and the assignment of its cars.
func (s *Service) ReplaceRunGroups(ctx context.Context, userID, eventID uuid.UUID, update apimodel.RunGroupsUpdate) (apimodel.Event, error) {
	return s.createVersion(ctx, userID, eventID, update.Version, func(queries *database.Queries, _ *database.Event) error {
		if err := validateAssignments(update.RunGroups); err != nil {
			return err
		}
		if err := queries.ClearRunGroups(ctx, database.ClearRunGroupsParams{EventID: eventID, KeptCount: len(update.RunGroups)}); err != nil {
			return fmt.Errorf("clear run groups of event %s: %w", eventID, err)
		}
		for index, runGroup := range update.RunGroups {
			name, err := usertext.TrimRequired(runGroup.Name, fmt.Sprintf("runGroups.%d.name", index))
			if err != nil {
				return err
			}
			err = queries.SaveRunGroup(ctx, database.SaveRunGroupParams{
				EventID: eventID, SortIndex: index, Name: name, DepartureOffsetMin: runGroup.DepartureOffsetMin,
				UserIds: runGroup.UserIds, LeadUserID: runGroup.LeadUserID, SweepUserID: runGroup.SweepUserID,
			})
			if err != nil {
				return fmt.Errorf("save run group %d of event %s: %w", index, eventID, err)
			}
		}
		return nil
	})
}

func validateAssignments(runGroups []apimodel.RunGroupInput) error {
	assignedUserIDs := map[uuid.UUID]bool{}
	for index, runGroup := range runGroups {
		for _, userID := range runGroup.UserIds {
			if assignedUserIDs[userID] {
				return apperror.New(apperror.Invalid, "invalid_run_groups", "user %s is in userIds more than once", userID)
			}
			assignedUserIDs[userID] = true
		}
		if !hasValidRoles(runGroup) {
			return apperror.New(apperror.Invalid, "invalid_run_groups",
				"leadUserId and sweepUserId of run group %d must be different elements of its userIds", index)
		}
	}
	return nil
}

func hasValidRoles(runGroup apimodel.RunGroupInput) bool {
	lead, sweep := runGroup.LeadUserID, runGroup.SweepUserID
	for _, userID := range []*uuid.UUID{lead, sweep} {
		if userID != nil && !slices.Contains(runGroup.UserIds, *userID) {
			return false
		}
	}
	return lead == nil || sweep == nil || *lead != *sweep
}
