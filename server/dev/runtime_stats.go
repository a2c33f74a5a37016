package main

import (
	"fmt"
	"net/http"
	"runtime"
	"runtime/debug"
)

// serveRuntimeStats collects garbage and reports what remains, for the benchmarks.
func serveRuntimeStats(w http.ResponseWriter, _ *http.Request) {
	debug.FreeOSMemory()
	var memory runtime.MemStats
	runtime.ReadMemStats(&memory)
	fmt.Fprintf(w, `{"goroutineCount": %d, "retainedBytes": %d}`, runtime.NumGoroutine(), memory.HeapAlloc+memory.StackInuse)
}
