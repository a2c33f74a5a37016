package route

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/paulmach/orb/project"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/geo"
	"camber/server/internal/pagination"
	"camber/server/internal/routeline"
)

const previewPointCount = 200

// listRow is the row of every list query.
type listRow = database.ListOwnRoutesRow

// sortKey is the cursor of every list. Each order uses ID and one of the other fields.
type sortKey struct {
	CreatedAt time.Time
	Value     float64
	ID        uuid.UUID
}

var firstPageKeys = map[apimodel.RouteOrder]sortKey{
	apimodel.RouteOrderNewest:   {CreatedAt: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)},
	apimodel.RouteOrderCurviest: {Value: 101},
	apimodel.RouteOrderNearest:  {Value: -1},
}

// ListOwnRoutes returns a page of the routes of userID, newest first.
func (s *Service) ListOwnRoutes(ctx context.Context, userID uuid.UUID, cursor *string) (apimodel.RoutePage, error) {
	key, err := pagination.DecodeCursor(cursor, firstPageKeys[apimodel.RouteOrderNewest])
	if err != nil {
		return apimodel.RoutePage{}, err
	}
	return buildPage(s.db.ListOwnRoutes(ctx, database.ListOwnRoutesParams{
		OwnerID: userID, BeforeCreatedAt: key.CreatedAt, BeforeID: key.ID, RowLimit: pagination.QueryLimit,
	}))
}

// ListCommunityRoutes returns a page of the shared routes that no block hides from userID.
func (s *Service) ListCommunityRoutes(ctx context.Context, userID uuid.UUID, params apimodel.ListCommunityRoutesParams) (apimodel.RoutePage, error) {
	key, err := pagination.DecodeCursor(params.Cursor, firstPageKeys[params.Order])
	if err != nil {
		return apimodel.RoutePage{}, err
	}
	switch params.Order {
	case apimodel.RouteOrderCurviest:
		return buildPage(s.db.ListCurviestRoutes(ctx, database.ListCurviestRoutesParams{
			ViewerID: userID, BeforeScore: int64(key.Value), BeforeID: key.ID, RowLimit: pagination.QueryLimit,
		}))
	case apimodel.RouteOrderNearest:
		if params.Lat == nil || params.Lon == nil {
			return apimodel.RoutePage{}, apperror.New(apperror.Invalid, "required", "order nearest needs lat and lon")
		}
		x, y := projectToMercator(geo.Point{*params.Lat, *params.Lon})
		return buildPage(s.db.ListNearestRoutes(ctx, database.ListNearestRoutesParams{
			ViewerID: userID, X: x, Y: y, AfterDistance: key.Value, AfterID: key.ID, RowLimit: pagination.QueryLimit,
		}))
	default:
		return buildPage(s.db.ListNewestRoutes(ctx, database.ListNewestRoutesParams{
			ViewerID: userID, BeforeCreatedAt: key.CreatedAt, BeforeID: key.ID, RowLimit: pagination.QueryLimit,
		}))
	}
}

// buildPage converts the result of a list query. sqlc generates a separate but identical row type for each query.
func buildPage[Row listRow | database.ListNewestRoutesRow | database.ListCurviestRoutesRow | database.ListNearestRoutesRow](
	rows []Row, queryErr error,
) (apimodel.RoutePage, error) {
	if queryErr != nil {
		return apimodel.RoutePage{}, fmt.Errorf("list routes: %w", queryErr)
	}
	rows, nextCursor, err := pagination.SplitPage(rows, func(row Row) sortKey { return getSortKey(listRow(row)) })
	if err != nil {
		return apimodel.RoutePage{}, err
	}
	page := apimodel.RoutePage{Items: make([]apimodel.RouteSummary, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		if page.Items[index], err = convertListRow(listRow(row)); err != nil {
			return apimodel.RoutePage{}, err
		}
	}
	return page, nil
}

func getSortKey(row listRow) sortKey {
	return sortKey{CreatedAt: row.CreatedAt, Value: row.SortValue, ID: row.ID}
}

func convertListRow(row listRow) (apimodel.RouteSummary, error) {
	preview, err := routeline.Decode(row.Preview)
	return apimodel.RouteSummary{
		ID:             row.ID,
		Owner:          apimodel.UserSummary{ID: row.OwnerID, DisplayName: row.DisplayName, AvatarURL: row.AvatarURL},
		Mode:           apimodel.RouteMode(row.Mode),
		IsPublic:       row.IsPublic,
		Name:           row.Name,
		Geometry:       preview.Geometry,
		DistanceKm:     preview.DistanceKm,
		DurationMin:    preview.DurationMin,
		CurvinessScore: preview.CurvinessScore,
		ElevationGainM: preview.ElevationGainM,
		CreatedAt:      row.CreatedAt,
	}, err
}

// encodePreview returns the part of line that lists show.
func encodePreview(line apimodel.RouteLine) ([]byte, error) {
	preview, err := json.Marshal(apimodel.RouteLine{
		Geometry:       geo.Line(line.Geometry).SimplifyToCount(previewPointCount),
		DistanceKm:     line.DistanceKm,
		DurationMin:    line.DurationMin,
		CurvinessScore: line.CurvinessScore,
		ElevationGainM: line.ElevationGainM,
	})
	if err != nil {
		return nil, fmt.Errorf("encode route preview: %w", err)
	}
	return preview, nil
}

func projectToMercator(point geo.Point) (x, y float64) {
	projected := project.WGS84.ToMercator(point.ToOrb())
	return projected.X(), projected.Y()
}
