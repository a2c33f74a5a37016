package sharepage_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/app"
)

func fetchHTML(t *testing.T, server *apitest.Server, path string) string {
	response := server.NewSignedOutClient().Get(t, path)
	response.RequireSuccess(t)
	return string(response.Body)
}

// fetchGroupHTML returns the page of a new group with a cover photo, and the group.
func fetchGroupHTML(t *testing.T, privacy apimodel.GroupPrivacy, patch apimodel.GroupPatch) (string, apimodel.Group) {
	owner := apitest.NewServer(t).SignUp(t, "Alex")
	patch.CoverURL = nullable.NewNullableWithValue(owner.UploadPhoto(t))
	group := owner.UpdateGroup(t, owner.CreateGroup(t, privacy), patch)
	return fetchHTML(t, owner.Server, "/g/"+group.ID.String()), group
}

func TestPublicGroupPageHasPreviewTagsAndAppLink(t *testing.T) {
	t.Parallel()

	actual, group := fetchGroupHTML(t, apimodel.GroupPrivacyPublic, apimodel.GroupPatch{})

	assert.Contains(t, actual, `property="og:title" content="`+apitest.GroupName+`"`)
	assert.Contains(t, actual, `property="og:description" content="`+apitest.GroupDescription+`"`)
	assert.Contains(t, actual, `property="og:image" content="`+apitest.PublicBaseURL+*group.CoverURL+`"`)
	assert.Contains(t, actual, `href="camber://g/`+group.ID.String()+`">Open in Camber`)
}

func TestPrivateGroupPageShowsOnlyNameAndRequest(t *testing.T) {
	t.Parallel()

	actual, group := fetchGroupHTML(t, apimodel.GroupPrivacyPrivate, apimodel.GroupPatch{})

	assert.Contains(t, actual, apitest.GroupName)
	assert.Contains(t, actual, "Request to join")
	for _, privateText := range []string{apitest.GroupDescription, *group.CoverURL, "1 member", "Alex"} {
		assert.NotContains(t, actual, privateText)
	}
}

func TestGroupPageEscapesUserText(t *testing.T) {
	t.Parallel()
	userText := `"><b>Fast & low; always</b>`

	actual, _ := fetchGroupHTML(t, apimodel.GroupPrivacyPublic, apimodel.GroupPatch{Name: &userText, Description: &userText})

	assert.Contains(t, actual, "<h1>&#34;&gt;&lt;b&gt;Fast &amp; low; always&lt;/b&gt;</h1>")
	assert.NotContains(t, actual, "<b>")
}

func TestProfilePageShowsTotalsWithoutPrivateData(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex Morgan")
	user.Send(t, http.MethodPatch, "/me", apimodel.UserPatch{Unit: new(apimodel.DistanceUnitMi)}).RequireSuccess(t)
	user.CreateGroup(t, apimodel.GroupPrivacyPrivate)
	car := user.CreateCar(t)
	session := user.RecordDrive(t, apitest.Drive{DistanceKm: 20})

	actual := fetchHTML(t, user.Server, "/u/"+user.UserID.String())

	assert.Contains(t, actual, "Level 2 on Camber, with 12 mi driven.")
	assert.Contains(t, actual, "/c/"+car.ID.String())
	assert.Contains(t, actual, `<strong>0</strong><span class="muted">Groups`)
	for _, privateText := range []string{user.Email, apitest.GroupName, session.Title} {
		assert.NotContains(t, actual, privateText)
	}
}

func TestCarPageShowsPhotoOdometerAndModifications(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex Morgan")
	photoURL := user.UploadPhoto(t)
	car := apitest.Decode[apimodel.Car](t, user.Send(t, http.MethodPost, "/cars", map[string]any{
		"make": "Mazda", "model": "MX-5", "year": 2019, "nickname": "Poppy", "startOdometerKm": 41_000, "photoUrls": []string{photoURL},
		"modifications": []map[string]string{{"name": "Coilovers", "category": "suspension"}},
	}))
	user.RecordDrive(t, apitest.Drive{DistanceKm: 5, CarID: &car.ID})

	actual := fetchHTML(t, user.Server, "/c/"+car.ID.String())

	for _, expected := range []string{"Poppy", "2019 Mazda MX-5", "41,005 km", "Coilovers", "Alex Morgan", apitest.PublicBaseURL + photoURL} {
		assert.Contains(t, actual, expected)
	}
}

func TestUnknownOrTruncatedLinkGetsNotFoundPage(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewSignedOutClient()

	for _, pathPrefix := range []string{"/g/", "/u/", "/c/", "/confirm-email/"} {
		for _, id := range []string{uuid.NewString(), "1f0c"} {
			actual := client.Get(t, pathPrefix+id)

			assert.Equal(t, http.StatusNotFound, actual.Status, pathPrefix+id)
			assert.Contains(t, string(actual.Body), "This link doesn’t work", pathPrefix+id)
		}
	}
}

func TestMailedLinkConfirmsEmail(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")

	actual := fetchHTML(t, user.Server, user.Server.FindInLatestMail(t, user.Email, `/confirm-email/\w+`))

	assert.Contains(t, actual, "Your e-mail is confirmed")
	assert.True(t, user.GetUser(t).IsEmailConfirmed)
}

func TestLegalPagesNameOperatorAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, path := range []string{"/privacy", "/terms", "/delete-account"} {
		assert.Contains(t, fetchHTML(t, server, path), "mailto:"+server.Options.Config.OperatorEmail, path)
	}
}

func TestAssociationFilesNameConfiguredApp(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t, func(options *app.Options) {
		options.Config.AppleTeamID, options.Config.AndroidCertFingerprints = "TEAM123", []string{"AB:CD"}
	}).NewSignedOutClient()
	expectedJSONByFileName := map[string]string{
		"apple-app-site-association": `{"applinks": {"details": [{"appIDs": ["TEAM123.app.camber.mobile"],
			"components": [{"/": "/g/*"}, {"/": "/e/*"}, {"/": "/u/*"}, {"/": "/c/*"}]}]}}`,
		"assetlinks.json": `[{"relation": ["delegate_permission/common.handle_all_urls"],
			"target": {"namespace": "android_app", "package_name": "app.camber.mobile", "sha256_cert_fingerprints": ["AB:CD"]}}]`,
	}

	for fileName, expected := range expectedJSONByFileName {
		actual := client.Get(t, "/.well-known/"+fileName)

		assert.Equal(t, "application/json", actual.Header.Get("Content-Type"))
		assert.JSONEq(t, expected, string(actual.Body))
	}
}
