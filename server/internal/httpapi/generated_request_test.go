package httpapi_test

import (
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"camber/server"
	"camber/server/internal/apitest"
	"camber/server/internal/app"
)

const requestCountPerOperation = 40

// requestGenerator builds requests from schemas: mostly ordinary values, so that they get past validation,
// mixed with each type's extremes.
type requestGenerator struct {
	random  *rand.Rand
	fixture apitest.ActiveUserFixture
}

func (g requestGenerator) chooseValue(ordinary any, extremes ...any) any {
	if g.random.IntN(4) > 0 {
		return ordinary
	}
	return extremes[g.random.IntN(len(extremes))]
}

func (g requestGenerator) generateValue(name string, schema *openapi3.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[g.random.IntN(len(schema.Enum))]
	case schema.Type.Includes("string"):
		return g.generateString(name, schema)
	case schema.Type.Includes("number"), schema.Type.Includes("integer"):
		return g.generateNumber(schema)
	case schema.Type.Includes("boolean"):
		return g.random.IntN(2) == 0
	case schema.Type.Includes("array"):
		items := make([]any, max(int(schema.MinItems), g.random.IntN(3)))
		for index := range items {
			items[index] = g.generateValue(strings.TrimSuffix(name, "s"), schema.Items.Value)
		}
		return items
	}
	return g.generateObject(schema)
}

func (g requestGenerator) generateObject(schema *openapi3.Schema) map[string]any {
	object := map[string]any{}
	for _, part := range schema.AllOf {
		maps.Copy(object, g.generateObject(part.Value))
	}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		if slices.Contains(schema.Required, name) || g.random.IntN(2) == 0 {
			object[name] = g.generateValue(name, schema.Properties[name].Value)
		}
	}
	return object
}

func (g requestGenerator) generateString(name string, schema *openapi3.Schema) any {
	switch {
	case schema.Format == "uuid":
		return g.chooseValue(g.fixture.ResourceIDs[strings.TrimSuffix(name, "Id")+"s"], g.fixture.Friend.UserID)
	case schema.Format == "date-time":
		return g.chooseValue(apitest.StartTime.Add(time.Hour).Format(time.RFC3339), "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00")
	case name == "timeZone":
		return g.chooseValue("Europe/Andorra", "Local", "Europe")
	}
	return g.chooseValue("Two Passes", "", " ", "a\x00b", "\xff", "<&>%_\\'\"\r\n", strings.Repeat("🏁", 30), strings.Repeat("a", 5000))
}

func (g requestGenerator) generateNumber(schema *openapi3.Schema) any {
	minimum, maximum := -1e18, 1e18
	if schema.Min != nil {
		minimum = *schema.Min
	}
	if schema.Max != nil {
		maximum = *schema.Max
	}
	return g.chooseValue(max(minimum, 1), minimum, maximum, 0, 1.5, 1e300, nil)
}

func (g requestGenerator) generateTarget(pathTemplate string, operation *openapi3.Operation) string {
	segments := strings.Split(pathTemplate, "/")
	for index, segment := range segments {
		if strings.HasPrefix(segment, "{") {
			segments[index] = fmt.Sprint(g.chooseValue(g.fixture.ResourceIDs[segments[index-1]], g.fixture.Friend.UserID, g.fixture.User.UserID))
		}
	}
	query := url.Values{}
	for _, reference := range operation.Parameters {
		if parameter := reference.Value; parameter.In == openapi3.ParameterInQuery && (parameter.Required || g.random.IntN(2) == 0) {
			query.Set(parameter.Name, fmt.Sprint(g.generateValue(parameter.Name, parameter.Schema.Value)))
		}
	}
	return strings.Join(segments, "/") + "?" + query.Encode()
}

func (g requestGenerator) generateBody(operation *openapi3.Operation) any {
	if operation.RequestBody == nil {
		return nil
	}
	if content := operation.RequestBody.Value.Content["application/json"]; content != nil {
		return g.chooseValue(g.generateValue("", content.Schema.Value), nil, []any{}, map[string]any{})
	}
	return "not the declared media type"
}

func TestGeneratedRequestsNeverGetInternalError(t *testing.T) {
	t.Parallel()
	document, err := server.LoadOpenAPIDocument()
	require.NoError(t, err)
	for pathTemplate, pathItem := range document.Paths.Map() {
		t.Run(pathTemplate, func(t *testing.T) {
			t.Parallel()
			testServer := apitest.NewServer(t, func(options *app.Options) { options.RateLimitMultiplier = 100 })
			generator := requestGenerator{random: rand.New(rand.NewPCG(1, 2)), fixture: testServer.NewActiveUserFixture(t, "Alex")}
			// DELETE is last, because it removes the resource that the other methods use.
			for _, method := range slices.Backward(slices.Sorted(maps.Keys(pathItem.Operations()))) {
				operation := pathItem.GetOperation(method)
				for range requestCountPerOperation {
					target, body := generator.generateTarget(pathTemplate, operation), generator.generateBody(operation)

					actual := generator.fixture.User.Send(t, method, target, body)

					require.NotEqual(t, http.StatusInternalServerError, actual.Status, "%s %.200s %.500s", method, target, fmt.Sprint(body))
				}
			}
		})
	}
}
