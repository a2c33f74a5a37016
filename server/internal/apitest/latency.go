package apitest

import (
	"slices"
	"testing"
	"time"
)

// MeasureLatency runs the loop of b on GET path, and reports the median and the 95th percentile.
func (c *Client) MeasureLatency(b *testing.B, path string) {
	b.Helper()
	var durationsMs []float64
	for b.Loop() {
		startTime := time.Now()
		c.Get(b, path).RequireSuccess(b)
		durationsMs = append(durationsMs, time.Since(startTime).Seconds()*1000)
	}
	slices.Sort(durationsMs)
	b.ReportMetric(durationsMs[len(durationsMs)/2], "p50-ms")
	b.ReportMetric(durationsMs[len(durationsMs)*95/100], "p95-ms")
}
