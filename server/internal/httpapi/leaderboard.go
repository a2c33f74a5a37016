package httpapi

import "context"

func (h *handlers) GetLeaderboard(ctx context.Context, request GetLeaderboardRequestObject) (GetLeaderboardResponseObject, error) {
	leaderboard, err := h.Leaderboards.GetLeaderboard(ctx, getUserID(ctx), request.Params)
	return GetLeaderboard200JSONResponse(leaderboard), err
}
