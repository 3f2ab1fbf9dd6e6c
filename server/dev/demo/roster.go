package demo

import (
	"time"

	"arrivo/internal/api"
)

const (
	depotName     = "Riverside Depot"
	yardName      = "North Yard"
	warehouseName = "Pier 40 Warehouse"
)

var demoSites = []api.SiteInput{
	{Name: depotName, AddressText: new("12 River Road"), Lat: 40.7205, Lng: -74.0112, RadiusM: 150},
	{Name: yardName, AddressText: new("80 North Avenue"), Lat: 40.7398, Lng: -74.0021, RadiusM: 200},
	{Name: warehouseName, AddressText: new("353 West Street"), Lat: 40.7291, Lng: -74.0105, RadiusM: 120},
}

// profile describes a member of the demo organization.
type profile struct {
	firstName string
	lastName  string
	isAdmin   bool
	// siteNames are the assigned sites. The member is scheduled at the first.
	siteNames []string
	weekdays  []time.Weekday
	// startTime is the time of day at which the weekly shift starts.
	startTime   time.Duration
	shiftLength time.Duration
	// currentShiftAge, when set, schedules a shift that started this long before the seed, whatever the day and hour.
	// At 0 the member is due at work and has not clocked in.
	currentShiftAge *time.Duration
	isOnBreakNow    bool
}

var (
	mondayToFriday = []time.Weekday{time.Monday, time.Tuesday, time.Wednesday, time.Thursday, time.Friday}
	dueNow         = new(time.Duration(0))
)

var demoProfiles = []profile{
	{
		firstName: "Dana", lastName: "Ortiz", isAdmin: true, siteNames: []string{depotName, yardName, warehouseName},
		weekdays: mondayToFriday, startTime: 9 * time.Hour, shiftLength: 8 * time.Hour, currentShiftAge: dueNow,
	},
	{
		firstName: "Maya", lastName: "Chen", siteNames: []string{depotName, yardName},
		weekdays: mondayToFriday, startTime: 8 * time.Hour, shiftLength: 8 * time.Hour, currentShiftAge: dueNow,
	},
	{
		firstName: "Luis", lastName: "Romero", siteNames: []string{depotName, warehouseName},
		weekdays: mondayToFriday, startTime: 7 * time.Hour, shiftLength: 9 * time.Hour, currentShiftAge: new(4 * time.Hour), isOnBreakNow: true,
	},
	{
		firstName: "Amara", lastName: "Okafor", siteNames: []string{depotName},
		weekdays: mondayToFriday, startTime: 9*time.Hour + 30*time.Minute, shiftLength: 8 * time.Hour, currentShiftAge: new(150 * time.Minute),
	},
	{
		firstName: "Tom", lastName: "Becker", siteNames: []string{yardName},
		weekdays: mondayToFriday, startTime: 6 * time.Hour, shiftLength: 8 * time.Hour, currentShiftAge: new(6 * time.Hour),
	},
	{
		firstName: "Priya", lastName: "Nair", siteNames: []string{warehouseName, yardName},
		weekdays:  []time.Weekday{time.Tuesday, time.Wednesday, time.Thursday, time.Friday, time.Saturday},
		startTime: 12 * time.Hour, shiftLength: 7*time.Hour + 30*time.Minute, currentShiftAge: new(30 * time.Minute),
	},
	{
		firstName: "Sam", lastName: "Whitfield", siteNames: []string{yardName},
		weekdays: []time.Weekday{time.Monday, time.Wednesday, time.Friday}, startTime: 12 * time.Hour, shiftLength: 8 * time.Hour,
	},
	{
		firstName: "Grace", lastName: "Kowalski", siteNames: []string{warehouseName},
		weekdays: mondayToFriday, startTime: 8 * time.Hour, shiftLength: 5 * time.Hour,
	},
}
