package garage_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

func buildCarInput() apimodel.CarInput {
	return apimodel.CarInput{
		Make: "Porsche", Model: "944", Year: 1991,
		Modifications: []apimodel.ModificationInput{{Name: "Coilovers", Category: apimodel.ModificationCategorySuspension}},
	}
}

func TestGarageIsVisibleToOtherUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignUp(t, "Alex")
	expected := owner.CreateCar(t)

	actual := apitest.Decode[apimodel.CarList](t, server.SignUp(t, "Tom").Get(t, "/users/"+owner.UserID.String()+"/cars"))

	assert.Equal(t, []apimodel.Car{expected}, actual.Items)
}

func TestCarKeepsPhotoOrder(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignUp(t, "Alex")
	input := buildCarInput()
	input.PhotoUrls = []string{owner.UploadPhoto(t), owner.UploadPhoto(t), owner.UploadPhoto(t)}

	actual := apitest.Decode[apimodel.Car](t, owner.Send(t, http.MethodPost, "/cars", input))

	assert.Equal(t, input.PhotoUrls, actual.PhotoUrls)
}

func TestEditedModificationKeepsAddedAt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignUp(t, "Alex")
	input := buildCarInput()
	car := apitest.Decode[apimodel.Car](t, owner.Send(t, http.MethodPost, "/cars", input))
	server.Clock.Advance(time.Hour)

	input.Modifications[0].ID, input.Modifications[0].Name = &car.Modifications[0].ID, "Lowering springs"
	actual := apitest.Decode[apimodel.Car](t, owner.Send(t, http.MethodPut, "/cars/"+car.ID.String(), input))

	assert.Equal(t, car.Modifications[0].AddedAt, actual.Modifications[0].AddedAt)
}

func TestOnlyOwnerChangesCar(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	carPath := "/cars/" + server.SignUp(t, "Alex").CreateCar(t).ID.String()
	otherUser := server.SignUp(t, "Tom")

	assert.Equal(t, http.StatusNotFound, otherUser.Send(t, http.MethodPut, carPath, buildCarInput()).Status)
	assert.Equal(t, http.StatusNotFound, otherUser.Send(t, http.MethodDelete, carPath, nil).Status)
}

func TestCreateCarNamesInvalidField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignUp(t, "Alex")
	ownPhotoURL, foreignPhotoURL := owner.UploadPhoto(t), server.SignUp(t, "Tom").UploadPhoto(t)
	testCases := map[string]struct {
		changeInput func(input *apimodel.CarInput)
		expected    map[string]string
	}{
		"blank make": {
			func(input *apimodel.CarInput) { input.Make = " " },
			map[string]string{"make": "required"},
		},
		"seven photos": {
			func(input *apimodel.CarInput) { input.PhotoUrls = slices.Repeat([]string{ownPhotoURL}, 7) },
			map[string]string{"photoUrls": "too_many"},
		},
		"another user's photo": {
			func(input *apimodel.CarInput) { input.PhotoUrls = []string{foreignPhotoURL} },
			map[string]string{"photoUrls": "unknown_photo"},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			input := buildCarInput()
			testCase.changeInput(&input)

			actual := owner.Send(t, http.MethodPost, "/cars", input).DecodeError(t, http.StatusBadRequest)

			assert.Equal(t, testCase.expected, actual.FieldErrors)
		})
	}
}

func TestGarageHoldsFiftyCars(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignUp(t, "Alex")
	for range 50 {
		owner.CreateCar(t)
	}

	actual := owner.Send(t, http.MethodPost, "/cars", buildCarInput()).DecodeError(t, http.StatusConflict)

	assert.Equal(t, "garage_full", actual.Code)
}
