// Package garage implements cars with their photos and modifications.
package garage

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/broadcast"
	"camber/server/internal/database"
	"camber/server/internal/feature"
)

const maxCarCount = 50

// Service holds the garage rules. Every signed-in user may see a car, and only its owner may change it.
type Service struct {
	db      *database.DB
	clock   clockwork.Clock
	changes *broadcast.ChangeFeed
}

// NewService returns a Service.
func NewService(dependencies feature.Dependencies) *Service {
	return &Service{db: dependencies.DB, clock: dependencies.Clock, changes: dependencies.Changes}
}

// ListCars returns the garage of ownerID.
func (s *Service) ListCars(ctx context.Context, ownerID uuid.UUID) ([]apimodel.Car, error) {
	carIDs, err := s.db.ListCarIDs(ctx, ownerID)
	if err != nil {
		return nil, fmt.Errorf("list cars of user %s: %w", ownerID, err)
	}
	return s.loadCars(ctx, carIDs)
}

// GetCar returns the car carID.
func (s *Service) GetCar(ctx context.Context, carID uuid.UUID) (apimodel.Car, error) {
	cars, err := s.loadCars(ctx, []uuid.UUID{carID})
	if err != nil {
		return apimodel.Car{}, err
	}
	if len(cars) == 0 {
		return apimodel.Car{}, apperror.NewNotFound("car", carID)
	}
	return cars[0], nil
}

// CreateCar adds a car to the garage of ownerID.
func (s *Service) CreateCar(ctx context.Context, ownerID uuid.UUID, input apimodel.CarInput) (apimodel.Car, error) {
	carID := uuid.New()
	err := s.db.RunTransaction(ctx, func(queries *database.Queries) error {
		if _, err := queries.LockUser(ctx, ownerID); err != nil {
			return fmt.Errorf("lock user %s: %w", ownerID, err)
		}
		carCount, err := queries.CountCars(ctx, ownerID)
		if err != nil {
			return fmt.Errorf("count cars of user %s: %w", ownerID, err)
		}
		if carCount >= maxCarCount {
			return apperror.New(apperror.Conflict, "garage_full", "a garage holds at most %d cars", maxCarCount)
		}
		return s.saveCar(ctx, queries, ownerID, carID, input)
	})
	if err != nil {
		return apimodel.Car{}, err
	}
	s.changes.Publish(ctx, broadcast.Change{UserID: ownerID})
	return s.GetCar(ctx, carID)
}

// UpdateCar replaces the details, photos and modifications of a car of ownerID.
func (s *Service) UpdateCar(ctx context.Context, ownerID, carID uuid.UUID, input apimodel.CarInput) (apimodel.Car, error) {
	err := s.db.RunTransaction(ctx, func(queries *database.Queries) error {
		_, err := queries.LockOwnCar(ctx, database.LockOwnCarParams{ID: carID, OwnerID: ownerID})
		if database.IsNoRows(err) {
			return apperror.NewNotFound("car", carID)
		}
		if err != nil {
			return fmt.Errorf("lock car %s: %w", carID, err)
		}
		return s.saveCar(ctx, queries, ownerID, carID, input)
	})
	if err != nil {
		return apimodel.Car{}, err
	}
	s.changes.Publish(ctx, broadcast.Change{UserID: ownerID})
	return s.GetCar(ctx, carID)
}

// DeleteCar deletes a car of ownerID. Foreign keys untag its sessions and RSVPs.
func (s *Service) DeleteCar(ctx context.Context, ownerID, carID uuid.UUID) error {
	rowCount, err := s.db.DeleteOwnCar(ctx, database.DeleteOwnCarParams{ID: carID, OwnerID: ownerID})
	if err != nil {
		return fmt.Errorf("delete car %s: %w", carID, err)
	}
	if rowCount == 0 {
		return apperror.NewNotFound("car", carID)
	}
	s.changes.Publish(ctx, broadcast.Change{UserID: ownerID})
	return nil
}
