// Package route implements saved routes, community routes, route generation and geocoding.
package route

import (
	"context"
	"runtime"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/semaphore"

	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/feature"
	"camber/server/internal/geocoding"
	"camber/server/internal/roadgraph"
	"camber/server/internal/routing"
)

// generationQueueTimeout leaves time for the search within the app's 15 s request timeout.
const generationQueueTimeout = 8 * time.Second

// Service holds the rules for routes.
type Service struct {
	db    *database.DB
	clock clockwork.Clock
	// graph is nil on a server without road data.
	graph    *roadgraph.Graph
	router   *routing.Router
	geocoder *geocoding.Geocoder
	// generationSlots limits searches to half of the processors, so that a burst does not delay live positions.
	generationSlots *semaphore.Weighted
}

// NewService returns a Service. graph can be nil.
func NewService(dependencies feature.Dependencies, graph *roadgraph.Graph) *Service {
	service := &Service{
		db:              dependencies.DB,
		clock:           dependencies.Clock,
		graph:           graph,
		router:          routing.NewRouter(graph),
		geocoder:        geocoding.NewGeocoder(graph),
		generationSlots: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/2))),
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

func (s *Service) acquireGenerationSlot(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, generationQueueTimeout)
	defer cancel()
	if err := s.generationSlots.Acquire(ctx, 1); err != nil {
		return apperror.New(apperror.Unavailable, "generator_busy", "no generation slot became free within %s", generationQueueTimeout)
	}
	return nil
}
