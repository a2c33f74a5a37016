// Package route implements saved routes, community routes, route generation and geocoding.
package route

import (
	"time"

	"github.com/jonboulle/clockwork"

	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/feature"
	"camber/server/internal/geocoding"
	"camber/server/internal/roadgraph"
	"camber/server/internal/routing"
)

// Service holds the rules for routes.
type Service struct {
	db    *database.DB
	clock clockwork.Clock
	// graph is nil on a server without road data.
	graph    *roadgraph.Graph
	router   *routing.Router
	geocoder *geocoding.Geocoder
}

// NewService returns a Service. graph can be nil.
func NewService(dependencies feature.Dependencies, graph *roadgraph.Graph) *Service {
	service := &Service{
		db:       dependencies.DB,
		clock:    dependencies.Clock,
		graph:    graph,
		router:   routing.NewRouter(graph),
		geocoder: geocoding.NewGeocoder(graph),
	}
	dependencies.Jobs.Register("delete old route candidates", time.Hour, service.deleteOldCandidates)
	return service
}

func (s *Service) requireRoadData() error {
	if s.graph == nil {
		return apperror.New(apperror.Unprocessable, "no_road_data", "the server has no road graph; set ROAD_GRAPH_PATH")
	}
	return nil
}
