package httpapi

import (
	"errors"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"camber/server/internal/apperror"
)

var fieldErrorCodesByKeyword = map[string]string{
	"required":  "required",
	"minLength": "too_short",
	"maxLength": "too_long",
	"maxItems":  "too_many",
	"minimum":   "out_of_range",
	"maximum":   "out_of_range",
}

// validateRequest checks the parameters and the JSON body of r against the schemas of route.
func validateRequest(r *http.Request, route *routers.Route) error {
	pathParameters := map[string]string{}
	for _, parameter := range slices.Concat(route.PathItem.Parameters, route.Operation.Parameters) {
		if parameter.Value.In == openapi3.ParameterInPath {
			pathParameters[parameter.Value.Name] = r.PathValue(parameter.Value.Name)
		}
	}
	err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request:    r,
		PathParams: pathParameters,
		Route:      route,
		Options: &openapi3filter.Options{
			AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
			ExcludeRequestBody:  !hasSchemaValidatedBody(route.Operation),
			SkipSettingDefaults: true,
		},
	})
	if err != nil {
		return convertRequestError(err)
	}
	return nil
}

func hasSchemaValidatedBody(operation *openapi3.Operation) bool {
	_, isValidatedByService := operation.Extensions["x-service-validates-body"]
	return !isValidatedByService && operation.RequestBody != nil && operation.RequestBody.Value.Content["application/json"] != nil
}

// convertRequestError classifies a failure to read, decode or validate a request.
func convertRequestError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if !isSchemaError {
		return apperror.New(apperror.Invalid, "invalid_request", "%v", err)
	}
	fieldName := strings.Join(schemaError.JSONPointer(), ".")
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		fieldName = requestError.Parameter.Name
	}
	code, hasCode := fieldErrorCodesByKeyword[schemaError.SchemaField]
	if !hasCode {
		code = "invalid_value"
	}
	return apperror.New(apperror.Invalid, code, "%s: %s", fieldName, schemaError.Reason).WithField(fieldName)
}
