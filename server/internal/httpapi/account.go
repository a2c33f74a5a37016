package httpapi

import "context"

func (h *handlers) SignUp(ctx context.Context, request SignUpRequestObject) (SignUpResponseObject, error) {
	authentication, err := h.Accounts.SignUp(ctx, *request.Body)
	return SignUp201JSONResponse(authentication), err
}

func (h *handlers) SignIn(ctx context.Context, request SignInRequestObject) (SignInResponseObject, error) {
	authentication, err := h.Accounts.SignIn(ctx, *request.Body)
	return SignIn200JSONResponse(authentication), err
}

func (h *handlers) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, h.Accounts.SignOut(ctx, getCaller(ctx))
}

func (h *handlers) RequestPasswordReset(ctx context.Context, request RequestPasswordResetRequestObject) (RequestPasswordResetResponseObject, error) {
	return RequestPasswordReset204Response{}, h.Accounts.RequestPasswordReset(ctx, *request.Body)
}

func (h *handlers) ConfirmPasswordReset(ctx context.Context, request ConfirmPasswordResetRequestObject) (ConfirmPasswordResetResponseObject, error) {
	authentication, err := h.Accounts.ConfirmPasswordReset(ctx, *request.Body)
	return ConfirmPasswordReset200JSONResponse(authentication), err
}

func (h *handlers) GetCurrentUser(ctx context.Context, _ GetCurrentUserRequestObject) (GetCurrentUserResponseObject, error) {
	user, err := h.Accounts.GetUser(ctx, getUserID(ctx))
	return GetCurrentUser200JSONResponse(user), err
}

func (h *handlers) UpdateCurrentUser(ctx context.Context, request UpdateCurrentUserRequestObject) (UpdateCurrentUserResponseObject, error) {
	user, err := h.Accounts.UpdateUser(ctx, getUserID(ctx), *request.Body)
	return UpdateCurrentUser200JSONResponse(user), err
}

func (h *handlers) SendEmailConfirmation(ctx context.Context, _ SendEmailConfirmationRequestObject) (SendEmailConfirmationResponseObject, error) {
	return SendEmailConfirmation204Response{}, h.Accounts.SendEmailConfirmation(ctx, getUserID(ctx))
}

func (h *handlers) DeleteCurrentUser(ctx context.Context, _ DeleteCurrentUserRequestObject) (DeleteCurrentUserResponseObject, error) {
	return DeleteCurrentUser204Response{}, h.Accounts.DeleteUser(ctx, getUserID(ctx))
}
