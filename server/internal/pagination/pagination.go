// Package pagination implements keyset paging with opaque cursors.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"camber/server/internal/apperror"
)

const (
	// PageSize is the number of items in a full page.
	PageSize = 50
	// QueryLimit is the LIMIT of a page query. The extra row shows that another page exists.
	QueryLimit = PageSize + 1
)

// DecodeCursor returns the sort key in cursor, or firstPageKey if cursor is nil.
func DecodeCursor[Key any](cursor *string, firstPageKey Key) (Key, error) {
	if cursor == nil {
		return firstPageKey, nil
	}
	var key Key
	encodedKey, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encodedKey, &key) != nil {
		return key, apperror.New(apperror.Invalid, "invalid_cursor", "cursor is not a nextCursor of this list")
	}
	return key, nil
}

// SplitPage returns the page in rows, which were queried with QueryLimit, and the next page's cursor or nil.
func SplitPage[Row, Key any](rows []Row, getKey func(Row) Key) ([]Row, *string, error) {
	if len(rows) <= PageSize {
		return rows, nil, nil
	}
	encodedKey, err := json.Marshal(getKey(rows[PageSize-1]))
	if err != nil {
		return nil, nil, fmt.Errorf("encode cursor: %w", err)
	}
	return rows[:PageSize], new(base64.RawURLEncoding.EncodeToString(encodedKey)), nil
}
