package schedule

import "time"

// MonitoringMargin is how far a shift's monitoring window extends before its start and after its end.
const MonitoringMargin = time.Hour

// GetMonitoringWindow returns the span in which the phone may clock the member in automatically. The end is exclusive.
func (s Shift) GetMonitoringWindow() (start, end time.Time) {
	return s.Start.Add(-MonitoringMargin), s.End.Add(MonitoringMargin)
}
