package garage

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/database"
	"camber/server/internal/media"
	"camber/server/internal/usertext"
)

func (s *Service) loadCars(ctx context.Context, carIDs []uuid.UUID) ([]apimodel.Car, error) {
	rows, err := s.db.ListCarsByID(ctx, carIDs)
	if err != nil {
		return nil, fmt.Errorf("load cars: %w", err)
	}
	modifications, err := s.db.ListModifications(ctx, carIDs)
	if err != nil {
		return nil, fmt.Errorf("load modifications: %w", err)
	}
	cars := make([]apimodel.Car, len(rows))
	for index, row := range rows {
		cars[index] = apimodel.Car{
			ID:              row.Car.ID,
			OwnerID:         row.Car.OwnerID,
			Make:            row.Car.Make,
			Model:           row.Car.Model,
			Year:            row.Car.Year,
			Nickname:        row.Car.Nickname,
			Color:           (*apimodel.CarColor)(row.Car.Color),
			StartOdometerKm: row.Car.StartOdometerKm,
			TrackedKm:       row.TrackedKm,
			PhotoUrls:       row.PhotoUrls,
			Modifications:   selectModifications(modifications, row.Car.ID),
			CreatedAt:       row.Car.CreatedAt,
		}
	}
	return cars, nil
}

func selectModifications(rows []database.Modification, carID uuid.UUID) []apimodel.Modification {
	modifications := []apimodel.Modification{}
	for _, row := range rows {
		if row.CarID == carID {
			modifications = append(modifications, apimodel.Modification{
				ID: row.ID, CarID: carID, Name: row.Name, Category: apimodel.ModificationCategory(row.Category),
				Note: row.Note, AddedAt: row.AddedAt,
			})
		}
	}
	return modifications
}

func (s *Service) saveCar(ctx context.Context, queries *database.Queries, ownerID, carID uuid.UUID, input apimodel.CarInput) error {
	carMake, makeErr := usertext.TrimRequired(input.Make, "make")
	model, modelErr := usertext.TrimRequired(input.Model, "model")
	if err := errors.Join(makeErr, modelErr); err != nil {
		return err
	}
	err := queries.UpsertCar(ctx, database.UpsertCarParams{
		ID: carID, OwnerID: ownerID, Make: carMake, Model: model, Year: input.Year, Nickname: usertext.TrimOptional(input.Nickname),
		Color: (*string)(input.Color), StartOdometerKm: input.StartOdometerKm, CreatedAt: s.clock.Now(),
	})
	if err != nil {
		return fmt.Errorf("save car %s: %w", carID, err)
	}
	if err := replacePhotos(ctx, queries, ownerID, carID, input.PhotoUrls); err != nil {
		return fmt.Errorf("replace photos of car %s: %w", carID, err)
	}
	if err := s.replaceModifications(ctx, queries, carID, input.Modifications); err != nil {
		return fmt.Errorf("replace modifications of car %s: %w", carID, err)
	}
	return nil
}

func replacePhotos(ctx context.Context, queries *database.Queries, ownerID, carID uuid.UUID, urls []string) error {
	if err := queries.DeleteCarPhotos(ctx, carID); err != nil {
		return err
	}
	for index, url := range urls {
		if err := media.CheckOwnership(ctx, queries, ownerID, url, "photoUrls"); err != nil {
			return err
		}
		if err := queries.CreateCarPhoto(ctx, database.CreateCarPhotoParams{CarID: carID, SortIndex: index, URL: url}); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) replaceModifications(ctx context.Context, queries *database.Queries, carID uuid.UUID, inputs []apimodel.ModificationInput) error {
	previousRows, err := queries.DeleteModifications(ctx, carID)
	if err != nil {
		return err
	}
	for index, input := range inputs {
		name, err := usertext.TrimRequired(input.Name, fmt.Sprintf("modifications.%d.name", index))
		if err != nil {
			return err
		}
		row := database.CreateModificationParams{
			ID: uuid.New(), CarID: carID, SortIndex: index, Name: name, Category: string(input.Category),
			Note: usertext.TrimOptional(input.Note), AddedAt: s.clock.Now(),
		}
		previousIndex := slices.IndexFunc(previousRows, func(previous database.DeleteModificationsRow) bool {
			return input.ID != nil && previous.ID == *input.ID
		})
		if previousIndex >= 0 {
			row.ID, row.AddedAt = previousRows[previousIndex].ID, previousRows[previousIndex].AddedAt
			previousRows = slices.Delete(previousRows, previousIndex, previousIndex+1)
		}
		if err := queries.CreateModification(ctx, row); err != nil {
			return err
		}
	}
	return nil
}
