package mail

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"camber/server/internal/config"
)

const smtpTimeout = 15 * time.Second

// SMTPSender delivers mail through an SMTP server.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender checks smtpConfig without connecting.
func NewSMTPSender(smtpConfig config.SMTP) (*SMTPSender, error) {
	if _, err := netmail.ParseAddress(smtpConfig.From); err != nil {
		return nil, fmt.Errorf("SMTP_FROM %q: %w", smtpConfig.From, err)
	}
	options := []gomail.Option{gomail.WithPort(smtpConfig.Port), gomail.WithTimeout(smtpTimeout)}
	switch smtpConfig.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY %q is not starttls, tls or none", smtpConfig.Security)
	}
	if smtpConfig.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(smtpConfig.Username), gomail.WithPassword(smtpConfig.Password))
	}
	client, err := gomail.NewClient(smtpConfig.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: smtpConfig.From}, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	mimeMessage, err := buildMIMEMessage(s.from, message)
	if err == nil {
		err = s.client.DialAndSendWithContext(ctx, mimeMessage)
	}
	if err != nil {
		return errors.New(strings.ReplaceAll(err.Error(), message.To, "[recipient]"))
	}
	return nil
}

func buildMIMEMessage(from string, message Message) (*gomail.Msg, error) {
	mimeMessage := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := errors.Join(mimeMessage.From(from), mimeMessage.To(message.To)); err != nil {
		return nil, fmt.Errorf("set mail addresses: %w", err)
	}
	// A subject can hold users' text, whose line breaks have no meaning in a header.
	mimeMessage.Subject(strings.Join(strings.Fields(message.Subject), " "))
	mimeMessage.SetBodyString(gomail.TypeTextPlain, message.Text)
	if message.UnsubscribeURL != "" {
		mimeMessage.SetGenHeaderPreformatted(gomail.HeaderListUnsubscribe, "<"+message.UnsubscribeURL+">")
		mimeMessage.SetGenHeader(gomail.HeaderListUnsubscribePost, "List-Unsubscribe=One-Click")
	}
	if attachment := message.Attachment; attachment != nil {
		contentType := gomail.WithFileContentType(gomail.ContentType(attachment.ContentType))
		if err := mimeMessage.AttachReader(attachment.FileName, bytes.NewReader(attachment.Content), contentType); err != nil {
			return nil, fmt.Errorf("attach %q: %w", attachment.FileName, err)
		}
	}
	return mimeMessage, nil
}
