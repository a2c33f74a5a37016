package sharepage

import (
	"encoding/json"
	"net/http"
)

type jsonObject = map[string]any

// app.config.ts declares the same prefixes for Android.
var appLinkPathPrefixes = []string{"/g/", "/e/", "/u/", "/c/"}

// registerAppLinkFiles serves each platform's association file if its signing identity is configured.
func (p *pages) registerAppLinkFiles(mux *http.ServeMux) {
	if p.config.AppleTeamID != "" {
		handleJSONFile(mux, "GET /.well-known/apple-app-site-association", p.buildAppleAssociation())
	}
	if len(p.config.AndroidCertFingerprints) > 0 {
		handleJSONFile(mux, "GET /.well-known/assetlinks.json", p.buildAndroidAssetLinks())
	}
}

func (p *pages) buildAppleAssociation() jsonObject {
	components := make([]jsonObject, len(appLinkPathPrefixes))
	for index, pathPrefix := range appLinkPathPrefixes {
		components[index] = jsonObject{"/": pathPrefix + "*"}
	}
	appID := p.config.AppleTeamID + "." + p.config.AppIdentifier
	return jsonObject{"applinks": jsonObject{"details": []jsonObject{{"appIDs": []string{appID}, "components": components}}}}
}

func (p *pages) buildAndroidAssetLinks() []jsonObject {
	return []jsonObject{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": jsonObject{
			"namespace":                "android_app",
			"package_name":             p.config.AppIdentifier,
			"sha256_cert_fingerprints": p.config.AndroidCertFingerprints,
		},
	}}
}

func handleJSONFile(mux *http.ServeMux, pattern string, content any) {
	mux.HandleFunc(pattern, func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "application/json")
		// Encoding fails only when the client has disconnected.
		_ = json.NewEncoder(w).Encode(content)
	})
}
