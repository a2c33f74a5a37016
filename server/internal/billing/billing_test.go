package billing_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
	"camber/server/internal/app"
	"camber/server/internal/billing"
	"camber/server/internal/geo"
)

const (
	validReceipt = "valid receipt"
	day          = 24 * time.Hour
	planPeriod   = 30 * day
)

// fakeVerifier knows one purchase, under validReceipt.
type fakeVerifier struct {
	expiresAt time.Time
	err       error
}

func (f *fakeVerifier) VerifyReceipt(_ context.Context, receipt string) (billing.Purchase, error) {
	if receipt != validReceipt {
		return billing.Purchase{}, billing.ErrInvalidReceipt
	}
	return billing.Purchase{ID: "purchase", PlanID: "monthly", ExpiresAt: f.expiresAt}, f.err
}

func newFreeUser(t *testing.T) (*apitest.Client, *fakeVerifier) {
	t.Parallel()
	verifier := &fakeVerifier{expiresAt: apitest.StartTime.Add(planPeriod)}
	return apitest.NewServer(t, func(options *app.Options) { options.PurchaseVerifier = verifier }).SignUp(t, "Alex"), verifier
}

func newSubscriber(t *testing.T) (*apitest.Client, *fakeVerifier) {
	user, verifier := newFreeUser(t)
	submitReceipt(t, user, validReceipt).RequireSuccess(t)
	return user, verifier
}

func submitReceipt(t *testing.T, user *apitest.Client, receipt string) apitest.Response {
	return user.Send(t, http.MethodPost, "/me/receipts", apimodel.ReceiptInput{Receipt: receipt})
}

func isProAfter(t *testing.T, user *apitest.Client, duration time.Duration) bool {
	user.Server.Clock.Advance(duration)
	user.Server.RunJobs(t)
	return user.GetUser(t).IsPro
}

func TestPurchaseGivesProUntilItExpires(t *testing.T) {
	user, _ := newSubscriber(t)

	assert.True(t, isProAfter(t, user, planPeriod-time.Second))
	assert.False(t, isProAfter(t, user, time.Second))
}

func TestRenewalExtendsProWithoutApp(t *testing.T) {
	user, verifier := newSubscriber(t)

	verifier.expiresAt = verifier.expiresAt.Add(planPeriod)

	assert.True(t, isProAfter(t, user, planPeriod+day))
	assert.WithinDuration(t, verifier.expiresAt, *apitest.Decode[apimodel.Subscription](t, user.Get(t, "/me/subscription")).ExpiresAt, 0)
}

func TestStoreOutageKeepsProForThreeDays(t *testing.T) {
	user, verifier := newSubscriber(t)
	verifier.err = errors.New("connection refused")

	user.Server.Clock.Advance(planPeriod + day)
	require.ErrorIs(t, user.Server.App.Jobs.RunOnce(t.Context()), verifier.err)

	assert.True(t, user.GetUser(t).IsPro)
	assert.False(t, isProAfter(t, user, 2*day))
}

func TestLapseKeepsRoutesAndGhostMode(t *testing.T) {
	user, _ := newSubscriber(t)
	expected := user.CreateRoute(t, apitest.BuildStraightLine(geo.Point{42.5, 1.5}, 5000))
	user.Send(t, http.MethodPatch, "/me", apimodel.UserPatch{GhostMode: new(true)}).RequireSuccess(t)

	require.False(t, isProAfter(t, user, planPeriod))

	assert.True(t, user.GetUser(t).GhostMode)
	assert.Equal(t, expected, user.GetRoute(t, expected.ID))
}

func TestPurchaseServesOneAccount(t *testing.T) {
	subscriber, _ := newSubscriber(t)
	other := subscriber.Server.SignUp(t, "Tom")

	assert.Equal(t, "purchase_in_use", submitReceipt(t, other, validReceipt).DecodeError(t, http.StatusConflict).Code)
	assert.False(t, other.GetUser(t).IsPro)
}

func TestServerWithoutVerifierRefusesEveryReceipt(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")

	assert.Equal(t, "invalid_receipt", submitReceipt(t, user, validReceipt).DecodeError(t, http.StatusUnprocessableEntity).Code)
}

func TestGrantGivesProUntilItExpires(t *testing.T) {
	user, _ := newFreeUser(t)

	require.NoError(t, billing.GrantPro(t.Context(), user.Server.DB, user.UserID, new(apitest.StartTime.Add(2*day))))

	assert.True(t, isProAfter(t, user, day))
	assert.False(t, isProAfter(t, user, day))
}

func TestRevokingGrantLeavesOnlyPurchase(t *testing.T) {
	user, _ := newSubscriber(t)
	require.NoError(t, billing.GrantPro(t.Context(), user.Server.DB, user.UserID, nil))

	require.NoError(t, billing.RevokeGrant(t.Context(), user.Server.DB, user.UserID))

	assert.True(t, isProAfter(t, user, day))
	assert.False(t, isProAfter(t, user, planPeriod))
}

func TestFreeAccountGainsNothingFromDirectCalls(t *testing.T) {
	user, _ := newFreeUser(t)
	route := user.CreateRoute(t, apitest.BuildStraightLine(geo.Point{42.5, 1.5}, 5000))
	session := user.RecordDrive(t, apitest.Drive{DistanceKm: 2})
	expected := user.GetUser(t)

	assert.Equal(t, http.StatusPaymentRequired, user.Get(t, "/routes/"+route.ID.String()+"/gpx").Status)
	assert.Equal(t, http.StatusPaymentRequired, user.Get(t, "/sessions/"+session.ID.String()+"/gpx").Status)
	assert.Equal(t, http.StatusPaymentRequired, user.Send(t, http.MethodPatch, "/me", map[string]any{"ghostMode": true, "isPro": true}).Status)
	assert.Equal(t, http.StatusUnprocessableEntity, submitReceipt(t, user, "unknown receipt").Status)
	user.Send(t, http.MethodPatch, "/me", map[string]any{"isPro": true, "xp": 5000})

	assert.Equal(t, expected, user.GetUser(t))
}
