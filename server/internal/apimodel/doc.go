// Package apimodel holds the request and response types generated from openapi.yaml.
package apimodel
