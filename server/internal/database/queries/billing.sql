-- name: SavePurchaseEntitlement :execrows
-- Changes no row if the purchase belongs to another user.
INSERT INTO pro_entitlements (user_id, purchase_id, plan_id, receipt, expires_at) VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (purchase_id) DO UPDATE
SET plan_id = excluded.plan_id, receipt = excluded.receipt, expires_at = excluded.expires_at
WHERE pro_entitlements.user_id = excluded.user_id;

-- name: CreateGrantEntitlement :exec
INSERT INTO pro_entitlements (user_id, expires_at) VALUES ($1, $2);

-- name: DeleteEntitlement :exec
-- A null purchase_id selects the operator's grant.
DELETE FROM pro_entitlements WHERE user_id = $1 AND purchase_id IS NOT DISTINCT FROM $2;

-- name: DeleteExpiredEntitlement :exec
DELETE FROM pro_entitlements WHERE id = @id AND expires_at <= @now::timestamptz;

-- name: GetLongestEntitlement :one
SELECT plan_id, expires_at FROM pro_entitlements WHERE user_id = $1 ORDER BY expires_at DESC NULLS FIRST LIMIT 1;

-- name: ListExpiredEntitlements :many
SELECT * FROM pro_entitlements WHERE expires_at <= @now::timestamptz ORDER BY expires_at LIMIT 1000;

-- name: SynchronizeUserIsPro :exec
UPDATE users SET is_pro = EXISTS (SELECT FROM pro_entitlements WHERE user_id = users.id) WHERE users.id = $1;
