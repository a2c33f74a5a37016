package livedrive

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
)

// maxHazardsPerSender is the number of a sender's hazards that stay pinned. Of the other types, only the newest stays.
const maxHazardsPerSender = 5

func (p participant) canLead() bool {
	return p.CanManage || (p.Role != nil && *p.Role == apimodel.RunGroupRoleLead)
}

func (s *Service) raiseAlert(ctx context.Context, client *client, sender participant, input apimodel.DriverAlertInput) error {
	receipt := apimodel.AlertReceiptFrame{Type: apimodel.AlertReceiptFrameTypeAlertReceipt, AlertID: input.ID}
	if input.Type == apimodel.DriverAlertTypeRegroup && !sender.canLead() {
		client.sendFrame(receipt)
		return apperror.New(apperror.Forbidden, "forbidden", "only a lead or an organizer can send a regroup alert")
	}
	driveID := client.room.driveID
	superseded := database.ClearSupersededDriverAlertsParams{LiveDriveID: driveID, SenderID: client.UserID, Type: string(input.Type), KeptCount: 1}
	var hazardLocation *apimodel.DriverAlertLocation
	if input.Type == apimodel.DriverAlertTypeHazard {
		hazardLocation, superseded.KeptCount = input.Location, maxHazardsPerSender
	}
	encodedLocation, err := json.Marshal(hazardLocation)
	if err != nil {
		return fmt.Errorf("encode location of alert %s: %w", input.ID, err)
	}
	alert := database.CreateDriverAlertParams{LiveDriveID: driveID, ID: input.ID, SenderID: client.UserID, Type: string(input.Type), Location: encodedLocation}
	err = s.changeDrive(ctx, driveID, func(ctx context.Context, queries *database.Queries) error {
		if err := queries.CreateDriverAlert(ctx, alert); err != nil {
			return err
		}
		return queries.ClearSupersededDriverAlerts(ctx, superseded)
	})
	if err == nil {
		client.sendFrame(receipt)
	}
	return err
}

// clearAlert has no effect unless the client is the alert's sender, a lead or an organizer.
func (s *Service) clearAlert(ctx context.Context, client *client, sender participant, alertID uuid.UUID) error {
	parameters := database.ClearDriverAlertParams{LiveDriveID: client.room.driveID, ID: alertID, UserID: client.UserID, CanClearAny: sender.canLead()}
	return s.changeDrive(ctx, parameters.LiveDriveID, func(ctx context.Context, queries *database.Queries) error {
		return queries.ClearDriverAlert(ctx, parameters)
	})
}
