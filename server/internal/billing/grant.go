package billing

import (
	"context"
	"time"

	"github.com/google/uuid"

	"camber/server/internal/database"
)

// GrantPro gives userID Pro until expiresAt, or without an end if it is nil. It replaces an earlier grant.
func GrantPro(ctx context.Context, db *database.DB, userID uuid.UUID, expiresAt *time.Time) error {
	return changeEntitlements(ctx, db, userID, func(queries *database.Queries) error {
		if err := queries.DeleteEntitlement(ctx, database.DeleteEntitlementParams{UserID: userID}); err != nil {
			return err
		}
		return queries.CreateGrantEntitlement(ctx, database.CreateGrantEntitlementParams{UserID: userID, ExpiresAt: expiresAt})
	})
}

// RevokeGrant ends the grant of userID. A purchase stays in force.
func RevokeGrant(ctx context.Context, db *database.DB, userID uuid.UUID) error {
	return changeEntitlements(ctx, db, userID, func(queries *database.Queries) error {
		return queries.DeleteEntitlement(ctx, database.DeleteEntitlementParams{UserID: userID})
	})
}
