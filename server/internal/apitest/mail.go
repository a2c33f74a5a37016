package apitest

import (
	"context"
	"errors"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"camber/server/internal/mail"
)

// FakeMailSender records the mail that a test server delivers.
type FakeMailSender struct {
	// IsUnavailable makes every delivery fail.
	IsUnavailable bool
	Messages      []mail.Message
}

// Send implements mail.Sender.
func (f *FakeMailSender) Send(_ context.Context, message mail.Message) error {
	if f.IsUnavailable {
		return errors.New("fake SMTP server is unavailable")
	}
	f.Messages = append(f.Messages, message)
	return nil
}

// ReceiveMail delivers the queued mail, then removes and returns the messages addressed to email.
func (s *Server) ReceiveMail(t testing.TB, email string) []mail.Message {
	t.Helper()
	s.RunJobs(t)
	var received, remaining []mail.Message
	for _, message := range s.Mail.Messages {
		if message.To == email {
			received = append(received, message)
		} else {
			remaining = append(remaining, message)
		}
	}
	s.Mail.Messages = remaining
	return received
}

// FindInLatestMail receives the mail to email and returns the first match of pattern in the latest message.
func (s *Server) FindInLatestMail(t testing.TB, email, pattern string) string {
	t.Helper()
	messages := s.ReceiveMail(t, email)
	require.NotEmpty(t, messages)
	match := regexp.MustCompile(pattern).FindString(messages[len(messages)-1].Text)
	require.NotEmpty(t, match)
	return match
}
