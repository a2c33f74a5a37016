import type { DriverAlertType } from '@/domain/apiTypes';
import { listProminentAlerts } from '@/domain/liveDrive/alerts';
import { listLeadWarnings, type LeadWarning } from '@/domain/liveDrive/leadWarnings';
import { canLead, listAdmissionRequests, type Participation } from '@/domain/liveDrive/participation';
import type { SharingStatus } from '@/domain/liveDrive/sharing';
import { getFirstName } from '@/utils/text';

interface Announcement {
  key: string;
  text: string;
}

// After a server restart the other cars need this long to reconnect.
const RECONNECTION_GRACE_MS = 20_000;

export const sharingAnnouncements: Partial<Record<SharingStatus, string>> = {
  sharing: 'You’re at the meeting point. Location sharing is on.',
  paused: 'You’re far from the drive, so location sharing is paused.',
  finished: 'You’ve finished the drive. Location sharing is off.',
};

export function describeAdmission(status: SharingStatus): string {
  return `You’ve been let into the drive.${status === 'sharing' ? ' Location sharing is on.' : ''}`;
}

const alertTexts: Record<DriverAlertType, (name: string) => string> = {
  wait: (name) => `${name} asks you to wait.`,
  hazard: (name) => `${name} reports a hazard.`,
  help: (name) => `${name} needs help.`,
  regroup: (name) => `${name} says: regroup at the next stop.`,
};

const warningTexts: Record<LeadWarning['type'], (name: string) => string> = {
  offRoute: (name) => `${name} has left the route.`,
  overdue: (name) => `${name} has had no signal for longer than expected.`,
  split: (name) => `The group has split ahead of ${name}.`,
};

/** Returns what has not been said yet, and the keys to remember so that each thing is said once. */
export function planAnnouncements(
  participation: Participation,
  nowMs: number,
): { texts: string[]; announcedKeys: string[] } {
  const { connectedAtMs, announcedKeys, alerts } = participation;
  const isGracePeriodOver = connectedAtMs !== null && nowMs - connectedAtMs >= RECONNECTION_GRACE_MS;
  const announcements = [
    ...listAlertAnnouncements(participation),
    ...listAdmissionAnnouncements(participation),
    ...(isGracePeriodOver && canLead(participation) ? listWarningAnnouncements(participation, nowMs) : []),
  ];
  const retainedKeys = announcedKeys.filter((key) => !isGracePeriodOver || alerts.some(({ id }) => id === key));
  return {
    texts: announcements.filter(({ key }) => !announcedKeys.includes(key)).map(({ text }) => text),
    announcedKeys: [...new Set([...retainedKeys, ...announcements.map(({ key }) => key)])],
  };
}

function listAlertAnnouncements(participation: Participation): Announcement[] {
  return listProminentAlerts(participation)
    .filter(({ isOwn }) => !isOwn)
    .map(({ id, type, senderName }) => ({ key: id, text: alertTexts[type](getFirstName(senderName)) }));
}

function listAdmissionAnnouncements(participation: Participation): Announcement[] {
  return listAdmissionRequests(participation).map(({ user }) => ({
    key: `waiting:${user.id}`,
    text: `${getFirstName(user.displayName)} asks to join the drive.`,
  }));
}

function listWarningAnnouncements(participation: Participation, nowMs: number): Announcement[] {
  return listLeadWarnings(participation, nowMs).map(({ key, type, car }) => ({
    key,
    text: warningTexts[type](car.isViewer ? 'you' : getFirstName(car.participant.user.displayName)),
  }));
}
