package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
)

// BuildEventInput returns an event in Ordino, three days after StartTime. Each of overrides can change it.
func BuildEventInput(overrides ...func(input *apimodel.EventInput)) apimodel.EventInput {
	input := apimodel.EventInput{
		Title: "Breakfast Run", StartsAt: StartTime.Add(72 * time.Hour), TimeZone: "Europe/Andorra",
		Lat: 42.556, Lon: 1.533, MeetingPointName: "Ordino sports centre",
	}
	for _, override := range overrides {
		override(&input)
	}
	return input
}

// CreateEvent creates the event of BuildEventInput.
func (c *Client) CreateEvent(t testing.TB, overrides ...func(input *apimodel.EventInput)) apimodel.Event {
	t.Helper()
	return Decode[apimodel.Event](t, c.Send(t, http.MethodPost, "/events", BuildEventInput(overrides...)))
}

// GetEvent returns an event as the client sees it.
func (c *Client) GetEvent(t testing.TB, eventID uuid.UUID) apimodel.Event {
	t.Helper()
	return Decode[apimodel.Event](t, c.Get(t, "/events/"+eventID.String()))
}

// RSVP saves the client's RSVP without a car or a phone number.
func (c *Client) RSVP(t testing.TB, eventID uuid.UUID) apimodel.Rsvp {
	t.Helper()
	return c.SaveRSVP(t, eventID, apimodel.RsvpInput{})
}

// SaveRSVP creates or replaces the client's RSVP.
func (c *Client) SaveRSVP(t testing.TB, eventID uuid.UUID, input apimodel.RsvpInput) apimodel.Rsvp {
	t.Helper()
	return Decode[apimodel.Rsvp](t, c.Send(t, http.MethodPut, "/events/"+eventID.String()+"/rsvp", input))
}

// CancelRSVP cancels the client's RSVP.
func (c *Client) CancelRSVP(t testing.TB, eventID uuid.UUID) {
	t.Helper()
	c.Send(t, http.MethodDelete, "/events/"+eventID.String()+"/rsvp", nil).RequireSuccess(t)
}
