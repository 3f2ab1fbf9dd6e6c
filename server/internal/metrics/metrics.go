// Package metrics records a replica's Prometheus metrics. Every label value comes from a fixed set, never from a request.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

var durationBucketsSeconds = []float64{0.005, 0.025, 0.1, 0.25, 1, 5, 15, 60}

// Recorder holds the metrics of one replica. It is safe for concurrent use.
type Recorder struct {
	registry         *prometheus.Registry
	requests         *prometheus.CounterVec
	requestDurations *prometheus.HistogramVec
	jobAttempts      *prometheus.CounterVec
	liveConnections  prometheus.Gauge
}

// NewRecorder returns a recorder that also reports on pool, the Go runtime and the process.
func NewRecorder(pool *pgxpool.Pool) *Recorder {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	registerPoolMetrics(factory, pool)
	return &Recorder{
		registry: registry,
		requests: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "arrivo_http_requests_total", Help: "Answered requests.",
		}, []string{"route", "status"}),
		requestDurations: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "arrivo_http_request_duration_seconds", Help: "Time to answer a request.", Buckets: durationBucketsSeconds,
		}, []string{"route"}),
		jobAttempts: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "arrivo_job_attempts_total", Help: "Finished attempts of background jobs.",
		}, []string{"kind", "outcome"}),
		liveConnections: factory.NewGauge(prometheus.GaugeOpts{Name: "arrivo_live_connections", Help: "Open WebSockets."}),
	}
}

func registerPoolMetrics(factory promauto.Factory, pool *pgxpool.Pool) {
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "arrivo_database_connections_in_use", Help: "Pool connections that are acquired."},
		func() float64 { return float64(pool.Stat().AcquiredConns()) })
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "arrivo_database_connections_max", Help: "Size limit of the pool."},
		func() float64 { return float64(pool.Stat().MaxConns()) })
	factory.NewCounterFunc(
		prometheus.CounterOpts{Name: "arrivo_database_wait_seconds_total", Help: "Time spent waiting for a pool connection."},
		func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })
}

// RecordRequest records an answered request. route is the pattern that matched, never the requested path.
func (r *Recorder) RecordRequest(route string, status int, duration time.Duration) {
	r.requests.WithLabelValues(route, strconv.Itoa(status)).Inc()
	r.requestDurations.WithLabelValues(route).Observe(duration.Seconds())
}

// RecordJobAttempt records one attempt of a job, whose worker returned err.
func (r *Recorder) RecordJobAttempt(kind string, err error) {
	outcome := "success"
	if err != nil {
		outcome = "failure"
	}
	r.jobAttempts.WithLabelValues(kind, outcome).Inc()
}

// TrackLiveConnection counts one WebSocket as open until the returned function is called.
func (r *Recorder) TrackLiveConnection() (untrack func()) {
	r.liveConnections.Inc()
	return r.liveConnections.Dec
}

// NewHandler returns a handler of GET /metrics.
func (r *Recorder) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{}))
	return mux
}
