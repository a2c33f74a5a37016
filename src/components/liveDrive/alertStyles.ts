import type { IconName } from '@/components/ui';
import type { DriverAlertType } from '@/domain/apiTypes';
import type { ActiveAlert } from '@/domain/liveDrive/alerts';
import { fixedColors, type Tone } from '@/theme';

interface AlertStyle {
  title: string;
  icon: IconName;
  tone: Tone;
  fillColor: string;
}

export const alertStyles: Record<DriverAlertType, AlertStyle> = {
  wait: { title: 'Please wait', icon: 'hand-left', tone: 'warning', fillColor: fixedColors.warningFill },
  hazard: { title: 'Hazard', icon: 'warning', tone: 'warning', fillColor: fixedColors.warningFill },
  help: { title: 'Need help', icon: 'medkit', tone: 'error', fillColor: fixedColors.dangerFill },
  regroup: { title: 'Regroup at the next stop', icon: 'people', tone: 'success', fillColor: fixedColors.successFill },
};

export function describeAlertOrigin({ isOwn, isSent, senderName }: ActiveAlert): string {
  if (!isOwn) return `From ${senderName}`;
  return isSent ? 'Sent to the other cars' : 'Not sent yet';
}
