package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
)

// Client calls a test server, as a user if Token is set.
type Client struct {
	Server *Server
	UserID uuid.UUID
	Email  string
	Token  string
}

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// NewSignedOutClient returns a client without a token.
func (s *Server) NewSignedOutClient() *Client {
	return &Client{Server: s}
}

// Get sends a GET request.
func (c *Client) Get(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, http.MethodGet, path, nil)
}

// Send sends body as JSON, or no body if it is nil.
func (c *Client) Send(t testing.TB, method, path string, body any) Response {
	t.Helper()
	if body == nil {
		return c.SendBytes(t, method, path, "", nil)
	}
	encodedBody, err := json.Marshal(body)
	require.NoError(t, err)
	return c.SendBytes(t, method, path, "application/json", encodedBody)
}

// SendBytes sends body as it is.
func (c *Client) SendBytes(t testing.TB, method, path, contentType string, body []byte) Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.Server.URL+path, bytes.NewReader(body))
	require.NoError(t, err)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := c.Server.httpClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody}
}

// RequireSuccess stops the test unless the status is 2xx.
func (r Response) RequireSuccess(t testing.TB) {
	t.Helper()
	require.Less(t, r.Status, http.StatusMultipleChoices, "response body: %s", r.Body)
}

// DecodeError stops the test unless the status is expectedStatus, and returns the error body.
func (r Response) DecodeError(t testing.TB, expectedStatus int) apimodel.Error {
	t.Helper()
	require.Equal(t, expectedStatus, r.Status, "response body: %s", r.Body)
	var body apimodel.Error
	require.NoError(t, json.Unmarshal(r.Body, &body))
	return body
}

// Decode stops the test unless response is a success, and returns its JSON body.
func Decode[Body any](t testing.TB, response Response) Body {
	t.Helper()
	response.RequireSuccess(t)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}
