package event

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/pagination"
	"camber/server/internal/usertext"
)

// ListComments returns a page of an event's comments, newest first, without those that a block hides.
func (s *Service) ListComments(ctx context.Context, userID, eventID uuid.UUID, cursor *string) (apimodel.EventCommentPage, error) {
	if _, err := getAccess(ctx, s.db.Queries, userID, eventID); err != nil {
		return apimodel.EventCommentPage{}, err
	}
	sequenceNumber, err := pagination.DecodeCursor(cursor, int64(math.MaxInt64))
	if err != nil {
		return apimodel.EventCommentPage{}, err
	}
	rows, err := s.db.ListEventComments(ctx, database.ListEventCommentsParams{
		EventID: eventID, ViewerID: userID, CursorSequenceNumber: sequenceNumber, RowLimit: pagination.QueryLimit,
	})
	if err != nil {
		return apimodel.EventCommentPage{}, fmt.Errorf("list comments of event %s: %w", eventID, err)
	}
	rows, nextCursor, err := pagination.SplitPage(rows, func(row database.ListEventCommentsRow) int64 { return row.EventComment.SequenceNumber })
	comments := make([]apimodel.EventComment, len(rows))
	for index, row := range rows {
		comments[index] = convertComment(database.GetEventCommentRow(row))
	}
	return apimodel.EventCommentPage{Items: comments, NextCursor: nextCursor}, err
}

// CreateComment adds a comment. On a group's event only active members may.
func (s *Service) CreateComment(ctx context.Context, userID, eventID uuid.UUID, input apimodel.EventCommentInput) (apimodel.EventComment, error) {
	access, err := getAccess(ctx, s.db.Queries, userID, eventID)
	if err != nil {
		return apimodel.EventComment{}, err
	}
	if access.membershipRequirement != apimodel.MembershipRequirementNone {
		return apimodel.EventComment{}, newMembershipRequiredError(*access.event.GroupID)
	}
	body, err := usertext.TrimRequired(input.Body, "body")
	if err != nil {
		return apimodel.EventComment{}, err
	}
	commentID, err := s.db.CreateEventComment(ctx, database.CreateEventCommentParams{EventID: eventID, AuthorID: userID, Body: body, CreatedAt: s.clock.Now()})
	if err != nil {
		return apimodel.EventComment{}, fmt.Errorf("create comment on event %s: %w", eventID, err)
	}
	comment, err := getComment(ctx, s.db.Queries, eventID, commentID)
	return convertComment(comment), err
}

// DeleteComment deletes a comment of userID, or any comment if userID is an organizer.
func (s *Service) DeleteComment(ctx context.Context, userID, eventID, commentID uuid.UUID) error {
	return s.runWithLockedEvent(ctx, userID, eventID, func(queries *database.Queries, access eventAccess) error {
		comment, err := getComment(ctx, queries, eventID, commentID)
		if err != nil {
			return err
		}
		if comment.EventComment.AuthorID != userID && !access.IsOrganizer {
			return newNotOrganizerError(eventID)
		}
		return queries.DeleteEventComment(ctx, commentID)
	})
}

// SetCommentPinned makes a comment the event's only announcement and notifies the attendees, or unpins it.
func (s *Service) SetCommentPinned(ctx context.Context, userID, eventID, commentID uuid.UUID, isPinned bool) error {
	return s.runAsOrganizer(ctx, userID, eventID, func(queries *database.Queries, event database.Event) error {
		comment, err := getComment(ctx, queries, eventID, commentID)
		if err != nil || comment.EventComment.IsPinned == isPinned {
			return err
		}
		if err := queries.UnpinEventComments(ctx, eventID); err != nil || !isPinned {
			return err
		}
		if err := queries.PinEventComment(ctx, commentID); err != nil {
			return fmt.Errorf("pin comment %s: %w", commentID, err)
		}
		return s.notices.SendAnnouncement(ctx, queries, event, comment.EventComment)
	})
}

// getAnnouncement returns nil if no comment is pinned or a block hides it.
func (s *Service) getAnnouncement(ctx context.Context, userID, eventID uuid.UUID) (*apimodel.EventComment, error) {
	rows, err := s.db.ListEventComments(ctx, database.ListEventCommentsParams{
		EventID: eventID, ViewerID: userID, CursorSequenceNumber: math.MaxInt64, IsPinRequired: true, RowLimit: 1,
	})
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	return new(convertComment(database.GetEventCommentRow(rows[0]))), nil
}

func getComment(ctx context.Context, queries *database.Queries, eventID, commentID uuid.UUID) (database.GetEventCommentRow, error) {
	comment, err := queries.GetEventComment(ctx, database.GetEventCommentParams{EventID: eventID, ID: commentID})
	if database.IsNoRows(err) {
		return comment, apperror.NewNotFound("comment", commentID)
	}
	return comment, err
}

func convertComment(row database.GetEventCommentRow) apimodel.EventComment {
	comment := row.EventComment
	return apimodel.EventComment{
		ID:        comment.ID,
		Author:    apimodel.UserSummary{ID: comment.AuthorID, DisplayName: row.DisplayName, AvatarURL: row.AvatarURL},
		Body:      comment.Body,
		IsPinned:  comment.IsPinned,
		CreatedAt: comment.CreatedAt,
	}
}
