package calendar

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The binary needs no zone files.
)

// locationsByName caches time.LoadLocation, which parses the zone data on every call.
var locationsByName sync.Map

// LoadLocation returns the IANA time zone of that name. It refuses "" and "Local", which depend on the host.
func LoadLocation(name string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(name); ok {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil || name == "" || name == "Local" {
		return nil, fmt.Errorf("timezone must be an IANA name such as America/New_York, got %q", name)
	}
	locationsByName.Store(name, location)
	return location, nil
}

// ResolveLocalTime returns the instant at which clocks in location show minuteOfDay on date.
// A time that daylight saving skips moves forward by the gap, and a repeated time means its first occurrence.
// time.Date guarantees neither.
func ResolveLocalTime(date Date, minuteOfDay int, location *time.Location) time.Time {
	wallClock := date.UTC().Add(time.Duration(minuteOfDay) * time.Minute)
	offsetBefore := getOffset(wallClock.Add(-24*time.Hour), location)
	offsetAfter := getOffset(wallClock.Add(24*time.Hour), location)

	instantBefore, instantAfter := wallClock.Add(-offsetBefore), wallClock.Add(-offsetAfter)
	if getOffset(instantBefore, location) != offsetBefore && getOffset(instantAfter, location) == offsetAfter {
		return instantAfter
	}
	return instantBefore
}

// GetDayStart returns the first instant of date in location.
func GetDayStart(date Date, location *time.Location) time.Time {
	return ResolveLocalTime(date, 0, location)
}

func getOffset(instant time.Time, location *time.Location) time.Duration {
	_, offsetSeconds := instant.In(location).Zone()
	return time.Duration(offsetSeconds) * time.Second
}
