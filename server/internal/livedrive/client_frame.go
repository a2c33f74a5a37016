package livedrive

import (
	"cmp"
	"encoding/json"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
)

const maxSpeedKmh = 1500

// decodeClientFrame returns a frame that has the fields of its type, within the ranges in openapi.yaml.
func decodeClientFrame(encodedFrame []byte) (apimodel.ClientFrame, error) {
	var frame apimodel.ClientFrame
	if err := json.Unmarshal(encodedFrame, &frame); err != nil {
		return frame, apperror.New(apperror.Invalid, "invalid_frame", "decode frame: %v", err)
	}
	if !isValidFrame(frame) {
		return frame, apperror.New(apperror.Invalid, "invalid_frame", "frame type %q is unknown, or a field is missing or out of range", frame.Type)
	}
	return frame, nil
}

func isValidFrame(frame apimodel.ClientFrame) bool {
	switch frame.Type {
	case apimodel.ClientFrameTypeJoin:
		return cmp.Or(frame.LiveDriveID, frame.EventID, frame.GroupID) != nil
	case apimodel.ClientFrameTypeRejoin:
		return frame.LiveDriveID != nil
	case apimodel.ClientFrameTypePosition:
		return frame.Position != nil && isValidPosition(*frame.Position)
	case apimodel.ClientFrameTypeAlert:
		return frame.Alert != nil && isValidAlert(*frame.Alert)
	case apimodel.ClientFrameTypeClearAlert:
		return frame.AlertID != nil
	default:
		return frame.Type.Valid()
	}
}

func isValidPosition(position apimodel.LivePositionInput) bool {
	return isValidLocation(position.Lat, position.Lon, position.Route) &&
		isInRange(position.SpeedKmh, 0, maxSpeedKmh) &&
		(position.HeadingDeg == nil || isInRange(*position.HeadingDeg, 0, 360)) &&
		(position.AgeMs == nil || isInRange(int64(*position.AgeMs), 0, maxDriveDuration.Milliseconds()))
}

func isValidAlert(alert apimodel.DriverAlertInput) bool {
	location := alert.Location
	return alert.Type.Valid() && (location == nil || isValidLocation(location.Lat, location.Lon, location.Route))
}

func isValidLocation(lat, lon float64, route *apimodel.RoutePosition) bool {
	// Missing coordinates decode as 0, 0, which is in the ocean.
	hasCoordinates := lat != 0 || lon != 0
	return hasCoordinates && isInRange(lat, -90, 90) && isInRange(lon, -180, 180) && (route == nil || route.RouteProgressM >= 0)
}

func isInRange[Number cmp.Ordered](value, minimum, maximum Number) bool {
	return value >= minimum && value <= maximum
}
