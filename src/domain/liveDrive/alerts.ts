import type { DriverAlert } from '../apiTypes';
import { matchRouteVersion } from './drivePlan';
import { findParticipant, type Participation } from './participation';

export interface ActiveAlert extends DriverAlert {
  senderName: string;
  isOwn: boolean;
  isSent: boolean;
}

const HAZARD_PASSED_MARGIN_M = 50;

/** Returns the uncleared alerts that concern the viewer, oldest first. Waiting and regrouping concern one run group. */
export function listActiveAlerts(state: Participation): ActiveAlert[] {
  const { userId, alerts, unsentAlerts, clearedAlertIds } = state;
  const sentIds = new Set(alerts.map(({ id }) => id));
  const viewerRunGroupId = findParticipant(state, userId)?.runGroupId;
  const pendingAlerts = unsentAlerts
    .filter(({ id }) => !sentIds.has(id))
    .map((alert) => ({ ...alert, senderId: userId }));
  return [...alerts, ...pendingAlerts].flatMap((alert) => {
    const sender = findParticipant(state, alert.senderId);
    const concernsViewer = alert.type === 'help' || alert.type === 'hazard' || sender?.runGroupId === viewerRunGroupId;
    if (!concernsViewer || clearedAlertIds.includes(alert.id)) return [];
    return {
      ...alert,
      senderName: sender?.user.displayName ?? '',
      isOwn: alert.senderId === userId,
      isSent: sentIds.has(alert.id),
    };
  });
}

/** Returns the distance along the route to a hazard, negative once it is passed, or null if that is not known. */
function measureHazardDistanceM({ plan, positions, userId }: Participation, alert: DriverAlert): number | null {
  const hazard = matchRouteVersion(plan, alert.location?.route);
  const viewer = matchRouteVersion(plan, positions[userId]?.route);
  return hazard && viewer ? hazard.routeProgressM - viewer.routeProgressM : null;
}

/** Returns the alerts to speak and show large. A hazard is only for the cars behind it. */
export function listProminentAlerts(participation: Participation): ActiveAlert[] {
  return listActiveAlerts(participation).filter((alert) => {
    const isPassed = (measureHazardDistanceM(participation, alert) ?? 0) < -HAZARD_PASSED_MARGIN_M;
    return !participation.dismissedAlertIds.includes(alert.id) && !(isPassed && alert.isSent);
  });
}
