// Package requestid makes a repeated creation request address the row that the first one created.
package requestid

import "github.com/google/uuid"

// DeriveRowID returns the same id for the same userID and requestID, or a random id if requestID is nil. Hashing
// prevents a caller from choosing the id of a deleted row, whose links may still be shared.
func DeriveRowID(userID uuid.UUID, requestID *uuid.UUID) uuid.UUID {
	if requestID == nil {
		return uuid.New()
	}
	rowID := uuid.NewSHA1(userID, requestID[:])
	// The last byte selects the default cover, which the app previews from requestID.
	rowID[len(rowID)-1] = requestID[len(requestID)-1]
	return rowID
}
