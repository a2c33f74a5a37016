package sharepage

import (
	"fmt"
	"net/http"

	"camber/server/internal/apperror"
)

func (p *pages) buildEmailConfirmationPage(r *http.Request) (page, error) {
	return page{
		Template:    "message.html",
		Title:       "Your e-mail is confirmed",
		Description: "Camber can now write to you when a drive you’re going to is changed or cancelled. You can turn that off in Settings.",
		AppPath:     "events",
	}, p.confirmEmail(r.Context(), r.PathValue("token"))
}

// buildOptOutFormPage changes nothing, because mail scanners follow the links in a message.
func buildOptOutFormPage(*http.Request) (page, error) {
	return page{
		Template:    "opt_out.html",
		Title:       "Turn off e-mail notices?",
		Description: "You’ll only hear about changes and cancellations in the app’s inbox.",
	}, nil
}

// buildOptOutResultPage handles the form's POST and a mail client's RFC 8058 one-click POST.
func (p *pages) buildOptOutResultPage(r *http.Request) (page, error) {
	token, err := parseID(r)
	if err != nil {
		return page{}, err
	}
	rowCount, err := p.db.DisableEmailNotices(r.Context(), token)
	if err != nil {
		return page{}, fmt.Errorf("disable e-mail notices: %w", err)
	}
	if rowCount == 0 {
		return page{}, apperror.New(apperror.NotFound, "not_found", "opt-out token is unknown")
	}
	return page{
		Template:    "message.html",
		Title:       "E-mail notices are off",
		Description: "Changes and cancellations still reach your inbox in the app. You can turn e-mail notices back on in Settings.",
		AppPath:     "profile",
	}, nil
}
