package geo_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/geo"
)

func TestMeasureDistanceMOfOneDegreeOfLatitude(t *testing.T) {
	t.Parallel()
	require.InDelta(t, 111_195, geo.MeasureDistanceM(geo.Point{Lat: 40, Lng: -74}, geo.Point{Lat: 41, Lng: -74}), 1)
}

func TestMeasureDistanceMAcrossTheAntimeridian(t *testing.T) {
	t.Parallel()
	require.InDelta(t, 222, geo.MeasureDistanceM(geo.Point{Lng: 179.999}, geo.Point{Lng: -179.999}), 1)
}
