package apitest

import (
	"bytes"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
)

// Password is the password of every account that SignUp creates.
const Password = "apitest password"

// SignUp creates an account with a completed profile.
func (s *Server) SignUp(t testing.TB, displayName string) *Client {
	t.Helper()
	input := apimodel.SignUpInput{Email: uuid.NewString() + "@example.com", Password: Password}
	authentication := Decode[apimodel.Authentication](t, s.NewSignedOutClient().Send(t, http.MethodPost, "/auth/signup", input))
	client := &Client{Server: s, UserID: authentication.User.ID, Email: input.Email, Token: authentication.Token}
	client.Send(t, http.MethodPatch, "/me", apimodel.UserPatch{DisplayName: &displayName}).RequireSuccess(t)
	return client
}

// GetUser returns the client's account.
func (c *Client) GetUser(t testing.TB) apimodel.User {
	t.Helper()
	return Decode[apimodel.User](t, c.Get(t, "/me"))
}

// SetPro sets the client's Pro state in the database.
func (c *Client) SetPro(t testing.TB, isPro bool) {
	t.Helper()
	_, err := c.Server.DB.Pool.Exec(t.Context(), "UPDATE users SET is_pro = $2 WHERE id = $1", c.UserID, isPro)
	require.NoError(t, err)
}

// ConfirmEmail marks the client's address as confirmed and discards the mail that it has received so far.
func (c *Client) ConfirmEmail(t testing.TB) {
	t.Helper()
	c.Server.ReceiveMail(t, c.Email)
	_, err := c.Server.DB.Pool.Exec(t.Context(), "UPDATE users SET is_email_confirmed = true WHERE id = $1", c.UserID)
	require.NoError(t, err)
}

// UploadFile posts content to /media.
func (c *Client) UploadFile(t testing.TB, content []byte) Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "photo")
	require.NoError(t, err)
	_, err = file.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.SendBytes(t, http.MethodPost, "/media", form.FormDataContentType(), body.Bytes())
}

// UploadPhoto uploads a small image and returns its URL.
func (c *Client) UploadPhoto(t testing.TB) string {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))))
	return Decode[apimodel.Media](t, c.UploadFile(t, content.Bytes())).URL
}
