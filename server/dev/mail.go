package main

import (
	"context"
	"fmt"
	"net/url"
	"os"
	"path/filepath"
	"time"

	"camber/server/internal/mail"
)

// fileMailSender writes each message to <time>-<recipient>.txt in directory, with its attachment beside it.
type fileMailSender struct {
	directory string
}

func (f fileMailSender) Send(_ context.Context, message mail.Message) error {
	if err := os.MkdirAll(f.directory, 0o750); err != nil {
		return err
	}
	basePath := filepath.Join(f.directory, time.Now().Format("20060102-150405.000000-")+url.PathEscape(message.To))
	if attachment := message.Attachment; attachment != nil {
		if err := os.WriteFile(basePath+filepath.Ext(attachment.FileName), attachment.Content, 0o600); err != nil {
			return err
		}
	}
	content := fmt.Sprintf("To: %s\nSubject: %s\n\n%s", message.To, message.Subject, message.Text)
	return os.WriteFile(basePath+".txt", []byte(content), 0o600)
}
