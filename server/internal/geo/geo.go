// Package geo measures distances on the Earth.
package geo

import "math"

const earthRadiusM = 6_371_000

// Point is a WGS 84 coordinate in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// MeasureDistanceM returns the haversine distance between two points in meters.
func MeasureDistanceM(from, to Point) float64 {
	const radiansPerDegree = math.Pi / 180
	sinHalfLat := math.Sin((to.Lat - from.Lat) * radiansPerDegree / 2)
	sinHalfLng := math.Sin((to.Lng - from.Lng) * radiansPerDegree / 2)
	haversine := sinHalfLat*sinHalfLat +
		math.Cos(from.Lat*radiansPerDegree)*math.Cos(to.Lat*radiansPerDegree)*sinHalfLng*sinHalfLng
	return 2 * earthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}
