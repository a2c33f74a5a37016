// Package job runs periodic background work.
package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"
)

type periodicJob struct {
	name     string
	interval time.Duration
	run      func(ctx context.Context) error
}

// Scheduler holds the jobs that services register while they are constructed.
type Scheduler struct {
	jobs []periodicJob
}

// Register adds a job that runs once per interval. It must be called before Run.
func (s *Scheduler) Register(name string, interval time.Duration, run func(ctx context.Context) error) {
	s.jobs = append(s.jobs, periodicJob{name: name, interval: interval, run: run})
}

// Run runs each job in its own goroutine until ctx is cancelled. A failed run is logged and the job continues.
func (s *Scheduler) Run(ctx context.Context, logger *slog.Logger) {
	var waitGroup sync.WaitGroup
	for _, job := range s.jobs {
		waitGroup.Go(func() { job.runPeriodically(ctx, logger) })
	}
	waitGroup.Wait()
}

// RunOnce runs each job once, in registration order.
func (s *Scheduler) RunOnce(ctx context.Context) error {
	var jobErrors []error
	for _, job := range s.jobs {
		if err := job.run(ctx); err != nil {
			jobErrors = append(jobErrors, fmt.Errorf("run job %q: %w", job.name, err))
		}
	}
	return errors.Join(jobErrors...)
}

func (j periodicJob) runPeriodically(ctx context.Context, logger *slog.Logger) {
	ticker := time.NewTicker(j.interval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := j.run(ctx); err != nil && ctx.Err() == nil {
				logger.ErrorContext(ctx, "job failed", "job", j.name, "error", err)
			}
		}
	}
}
