package mail_test

import (
	"bytes"
	"io"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/config"
	"camber/server/internal/mail"
)

const rejectedRecipient = "unknown@example.com"

type recordingSession struct{ messages chan []byte }

func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }
func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }

func (recordingSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == rejectedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	return nil
}

func (s recordingSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.messages <- content
	return err
}

func startSMTPServer(t *testing.T, security string) (*mail.SMTPSender, <-chan []byte) {
	session := recordingSession{messages: make(chan []byte, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	sender, err := mail.NewSMTPSender(config.SMTP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Camber <hello@camber.example>", Security: security,
	})
	require.NoError(t, err)
	return sender, session.messages
}

func TestSMTPSenderDeliversText(t *testing.T) {
	t.Parallel()
	sender, messages := startSMTPServer(t, "none")

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: "alex@example.com", Subject: "Code", Text: "Your code is 123456"}))

	assert.Contains(t, string(<-messages), "Your code is 123456")
}

func TestSMTPSenderKeepsLineBreakOutOfSubject(t *testing.T) {
	t.Parallel()
	sender, messages := startSMTPServer(t, "none")

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: "alex@example.com", Subject: "Run\r\nBcc: tom@example.com"}))

	actual, err := netmail.ReadMessage(bytes.NewReader(<-messages))
	require.NoError(t, err)
	assert.Equal(t, "Run Bcc: tom@example.com", actual.Header.Get("Subject"))
}

func TestSMTPSenderRefusesServerWithoutSTARTTLS(t *testing.T) {
	t.Parallel()
	sender, _ := startSMTPServer(t, "starttls")

	assert.ErrorContains(t, sender.Send(t.Context(), mail.Message{To: "alex@example.com"}), "STARTTLS")
}

func TestSMTPErrorOmitsRecipient(t *testing.T) {
	t.Parallel()
	sender, _ := startSMTPServer(t, "none")

	err := sender.Send(t.Context(), mail.Message{To: rejectedRecipient})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), rejectedRecipient)
}
