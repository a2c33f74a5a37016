package httpapi

import "context"

func (h *handlers) ListCars(ctx context.Context, request ListCarsRequestObject) (ListCarsResponseObject, error) {
	cars, err := h.Garage.ListCars(ctx, request.UserID)
	return ListCars200JSONResponse{Items: cars}, err
}

func (h *handlers) CreateCar(ctx context.Context, request CreateCarRequestObject) (CreateCarResponseObject, error) {
	car, err := h.Garage.CreateCar(ctx, getUserID(ctx), *request.Body)
	return CreateCar201JSONResponse(car), err
}

func (h *handlers) GetCar(ctx context.Context, request GetCarRequestObject) (GetCarResponseObject, error) {
	car, err := h.Garage.GetCar(ctx, request.ID)
	return GetCar200JSONResponse(car), err
}

func (h *handlers) UpdateCar(ctx context.Context, request UpdateCarRequestObject) (UpdateCarResponseObject, error) {
	car, err := h.Garage.UpdateCar(ctx, getUserID(ctx), request.ID, *request.Body)
	return UpdateCar200JSONResponse(car), err
}

func (h *handlers) DeleteCar(ctx context.Context, request DeleteCarRequestObject) (DeleteCarResponseObject, error) {
	return DeleteCar204Response{}, h.Garage.DeleteCar(ctx, getUserID(ctx), request.ID)
}
