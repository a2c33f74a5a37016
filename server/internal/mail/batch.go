package mail

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/database"
)

// EnqueueBatch stores one message per user with a single statement, in the transaction of queries.
func EnqueueBatch(ctx context.Context, queries *database.Queries, messagesByUserID map[uuid.UUID]Message) error {
	encodedMessages, err := json.Marshal(messagesByUserID)
	if err != nil {
		return fmt.Errorf("encode %d mails: %w", len(messagesByUserID), err)
	}
	return queries.CreateOutgoingMails(ctx, encodedMessages)
}
