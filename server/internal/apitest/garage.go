package apitest

import (
	"net/http"
	"testing"

	"camber/server/internal/apimodel"
)

// CreateCar adds a red 2019 Mazda MX-5 to the client's garage.
func (c *Client) CreateCar(t testing.TB) apimodel.Car {
	t.Helper()
	input := apimodel.CarInput{Make: "Mazda", Model: "MX-5", Year: 2019, Color: new(apimodel.CarColorRed)}
	return Decode[apimodel.Car](t, c.Send(t, http.MethodPost, "/cars", input))
}
