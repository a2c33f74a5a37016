package sharepage

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"camber/server/internal/apperror"
	"camber/server/internal/database"
)

// carView is the input of the "carPicture" template.
type carView struct {
	ID        uuid.UUID
	Name      string
	Subtitle  string
	Color     *string
	PhotoURLs []string
}

type carDetailView struct {
	Car                     carView
	Owner                   userView
	Counters                []counterView
	ModificationsByCategory map[string][]database.Modification
}

func (p *pages) buildCarPage(r *http.Request) (page, error) {
	carID, err := parseID(r)
	if err != nil {
		return page{}, err
	}
	view, err := p.loadCarDetailView(r.Context(), carID)
	if err != nil {
		return page{}, fmt.Errorf("load car %s: %w", carID, err)
	}
	var photoURL *string
	if len(view.Car.PhotoURLs) > 0 {
		photoURL = &view.Car.PhotoURLs[0]
	}
	return page{
		Template:    "car.html",
		Title:       view.Car.Name,
		Eyebrow:     view.Car.Subtitle,
		Description: fmt.Sprintf("%s · From %s’s garage on Camber.", view.Car.Subtitle, view.Owner.DisplayName),
		CoverURL:    getCoverURL(carID, photoURL),
		AppPath:     "c/" + carID.String(),
		Data:        view,
	}, nil
}

func (p *pages) loadCarDetailView(ctx context.Context, carID uuid.UUID) (carDetailView, error) {
	rows, err := p.db.ListCarsByID(ctx, []uuid.UUID{carID})
	if err != nil {
		return carDetailView{}, err
	}
	if len(rows) == 0 {
		return carDetailView{}, apperror.NewNotFound("car", carID)
	}
	row := rows[0]
	owner, err := p.db.GetUser(ctx, row.Car.OwnerID)
	if err != nil {
		return carDetailView{}, err
	}
	modifications, err := p.db.ListModifications(ctx, []uuid.UUID{carID})
	if err != nil {
		return carDetailView{}, err
	}
	modificationsByCategory := map[string][]database.Modification{}
	for _, modification := range modifications {
		modificationsByCategory[modification.Category] = append(modificationsByCategory[modification.Category], modification)
	}
	return carDetailView{
		Car:   buildCarView(row),
		Owner: buildUserView(owner),
		Counters: []counterView{
			{formatWholeDistance(row.Car.StartOdometerKm+row.TrackedKm, owner.Unit) + " " + owner.Unit, "Odometer"},
			{formatWholeDistance(row.TrackedKm, owner.Unit) + " " + owner.Unit, "Tracked in Camber"},
		},
		ModificationsByCategory: modificationsByCategory,
	}, nil
}

func (p *pages) listCarViews(ctx context.Context, ownerID uuid.UUID) ([]carView, error) {
	carIDs, err := p.db.ListCarIDs(ctx, ownerID)
	if err != nil {
		return nil, err
	}
	rows, err := p.db.ListCarsByID(ctx, carIDs)
	views := make([]carView, len(rows))
	for index, row := range rows {
		views[index] = buildCarView(row)
	}
	return views, err
}

func buildCarView(row database.ListCarsByIDRow) carView {
	car := row.Car
	view := carView{ID: car.ID, Name: car.Make + " " + car.Model, Subtitle: fmt.Sprint(car.Year), Color: car.Color, PhotoURLs: row.PhotoUrls}
	if car.Nickname != nil {
		view.Name, view.Subtitle = *car.Nickname, view.Subtitle+" "+view.Name
	}
	return view
}
