package moderation

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/mail"
	"camber/server/internal/usertext"
)

const reportMailText = `Reported %s: %s
Reason: %s
Author's user id: %s
Reporter's user id: %s
Page: %s

Content at the time of the report:
%s
`

// CreateReport mails the operator a copy of content that reporterID can see.
func (s *Service) CreateReport(ctx context.Context, reporterID uuid.UUID, input apimodel.ReportInput) error {
	target, err := s.db.GetReportTarget(ctx, database.GetReportTargetParams{
		TargetType: string(input.TargetType), TargetID: input.TargetID, ReporterID: reporterID,
	})
	if database.IsNoRows(err) {
		return apperror.NewNotFound(string(input.TargetType), input.TargetID)
	}
	if err != nil {
		return fmt.Errorf("get reported %s %s: %w", input.TargetType, input.TargetID, err)
	}
	text := fmt.Sprintf(reportMailText, input.TargetType, input.TargetID, input.Reason, target.AuthorID, reporterID,
		s.publicBaseURL+target.PagePath, quoteLines(target.Content))
	if note := usertext.TrimOptional(input.Note); note != nil {
		text += fmt.Sprintf("\nReporter's note:\n%s\n", quoteLines(*note))
	}
	return mail.Enqueue(ctx, s.db.Queries, nil, mail.Message{
		To: s.operatorEmail, Subject: fmt.Sprintf("Camber report: %s (%s)", input.TargetType, input.Reason), Text: text,
	})
}

// quoteLines prefixes each line of a user's text, so that it cannot pass for a field of the report.
func quoteLines(text string) string {
	lines := strings.FieldsFunc(text, func(character rune) bool { return character == '\n' || character == '\r' })
	return "> " + strings.Join(lines, "\n> ")
}
