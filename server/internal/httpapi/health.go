package httpapi

import (
	"context"
	"fmt"
)

func (h *handlers) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	if err := h.dependencies.DB.Pool.Ping(ctx); err != nil {
		return nil, fmt.Errorf("ping database: %w", err)
	}
	return GetHealth200JSONResponse{Status: "ok"}, nil
}
