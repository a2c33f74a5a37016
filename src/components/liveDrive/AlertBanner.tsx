import type { ReactNode } from 'react';
import { AlertCard } from './AlertCard';
import { useIsOwnDriveOpen } from './useIsOwnDriveOpen';
import { useProminentAlert } from './useProminentAlert';

/** Shows the live drive's alert above every screen but the drive's own, which shows it over the map. */
export function AlertBanner(): ReactNode {
  const alert = useProminentAlert();
  const isOwnDriveOpen = useIsOwnDriveOpen();
  return alert && !isOwnDriveOpen ? <AlertCard alert={alert} /> : null;
}
