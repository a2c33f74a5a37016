package httpapi

func (h *handlers) registerLiveSocket(_ *operationRouter) {}
