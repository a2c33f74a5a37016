package route

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/routeline"
)

// GetRoute returns a route as userID may see it.
func (s *Service) GetRoute(ctx context.Context, userID, routeID uuid.UUID) (apimodel.Route, error) {
	row, err := routeline.GetVisibleRoute(ctx, s.db.Queries, userID, routeID)
	if err != nil {
		return apimodel.Route{}, err
	}
	stored := row.Route
	line, err := routeline.DecodeForViewer(stored, userID)
	if err != nil {
		return apimodel.Route{}, err
	}
	route := apimodel.Route{
		ID:        stored.ID,
		Owner:     apimodel.UserSummary{ID: stored.OwnerID, DisplayName: row.DisplayName, AvatarURL: row.AvatarURL},
		Mode:      apimodel.RouteMode(stored.Mode),
		IsPublic:  stored.IsPublic,
		Line:      line,
		CreatedAt: stored.CreatedAt,
	}
	if stored.OwnerID == userID {
		route.Privacy = &apimodel.RoutePrivacy{SharedName: stored.SharedName, IsStartPublic: stored.IsStartPublic, IsEndPublic: stored.IsEndPublic}
	}
	return route, nil
}

// UpdateRoute changes the fields that patch sets on a route of userID.
func (s *Service) UpdateRoute(ctx context.Context, userID, routeID uuid.UUID, patch apimodel.RoutePatch) (apimodel.Route, error) {
	err := s.db.RunTransaction(ctx, func(queries *database.Queries) error {
		route, err := queries.LockOwnRoute(ctx, database.LockOwnRouteParams{ID: routeID, OwnerID: userID})
		if database.IsNoRows(err) {
			return apperror.NewNotFound("route", routeID)
		}
		if err != nil {
			return fmt.Errorf("lock route %s: %w", routeID, err)
		}
		if err := applyPatch(&route, patch); err != nil {
			return err
		}
		update, err := buildRouteUpdate(route)
		if err != nil {
			return err
		}
		return queries.UpdateRoute(ctx, update)
	})
	if err != nil {
		return apimodel.Route{}, err
	}
	return s.GetRoute(ctx, userID, routeID)
}

func applyPatch(route *database.Route, patch apimodel.RoutePatch) error {
	var err error
	if patch.Name != nil {
		if route.Name, err = validateName(*patch.Name, "name"); err != nil {
			return err
		}
	}
	if patch.SharedName != nil {
		if route.SharedName, err = validateName(*patch.SharedName, "sharedName"); err != nil {
			return err
		}
	}
	if patch.IsPublic != nil {
		route.IsPublic = *patch.IsPublic
	}
	if patch.IsStartPublic != nil {
		route.IsStartPublic = *patch.IsStartPublic
	}
	if patch.IsEndPublic != nil {
		route.IsEndPublic = *patch.IsEndPublic
	}
	return nil
}

// buildRouteUpdate derives what the community lists show and sort by from the trimmed line alone.
func buildRouteUpdate(route database.Route) (database.UpdateRouteParams, error) {
	update := database.UpdateRouteParams{
		ID: route.ID, Name: route.Name, SharedName: route.SharedName,
		IsPublic: route.IsPublic, IsStartPublic: route.IsStartPublic, IsEndPublic: route.IsEndPublic,
	}
	if !route.IsPublic {
		return update, nil
	}
	sharedLine, err := routeline.DecodeShared(route)
	if err != nil {
		return update, err
	}
	update.SharedCurvinessScore = sharedLine.CurvinessScore
	update.SharedStartX, update.SharedStartY = projectToMercator(sharedLine.Geometry[0])
	update.SharedPreview, err = encodePreview(sharedLine)
	return update, err
}

// DeleteRoute deletes a route of userID.
func (s *Service) DeleteRoute(ctx context.Context, userID, routeID uuid.UUID) error {
	rowCount, err := s.db.DeleteOwnRoute(ctx, database.DeleteOwnRouteParams{ID: routeID, OwnerID: userID})
	if err != nil {
		return fmt.Errorf("delete route %s: %w", routeID, err)
	}
	if rowCount == 0 {
		return apperror.NewNotFound("route", routeID)
	}
	return nil
}
