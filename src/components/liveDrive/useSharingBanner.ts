import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import type { BannerContent } from '@/components/shell/StatusBanner';
import type { Participation } from '@/domain/liveDrive/participation';
import { useLiveDriveStore } from '@/store/liveDrive.store';
import { useIsOwnDriveOpen } from './useIsOwnDriveOpen';

const banners = {
  sharing: { icon: 'radio-outline', tone: 'success', message: 'Sharing your location with this drive' },
  requested: { icon: 'sync-outline', tone: 'primary', message: 'Joining the drive…' },
  waiting: { icon: 'hourglass-outline', tone: 'primary', message: 'Not sharing · Waiting to be let in' },
  onTheWay: { icon: 'eye-off-outline', tone: 'primary', message: 'Sharing starts at the meeting point' },
  paused: { icon: 'eye-off-outline', tone: 'warning', message: 'Location sharing is paused' },
  finished: { icon: 'flag-outline', tone: 'primary', message: 'Finished · Location sharing is off' },
  disconnected: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    message: 'No connection · Others can’t see you move',
  },
  disconnectedNotSharing: { icon: 'cloud-offline-outline', tone: 'warning', message: 'No connection · Not sharing' },
  noFix: { icon: 'locate-outline', tone: 'warning', message: 'No GPS · Others can’t see you move' },
} satisfies Record<string, BannerContent>;

function selectBanner({ admission, sharing, connectedAtMs, hasRecentFix }: Participation): BannerContent {
  if (admission === 'requested') return banners.requested;
  const status = admission === 'waiting' ? admission : sharing.status;
  if (connectedAtMs === null) return status === 'sharing' ? banners.disconnected : banners.disconnectedNotSharing;
  if (status !== 'sharing') return banners[status];
  return hasRecentFix ? banners.sharing : banners.noFix;
}

/** The banner is outside the navigator, so it uses the container instead of a screen's navigation. */
export function useSharingBanner(): BannerContent | null {
  const container = useContext(NavigationContainerRefContext);
  const banner = useLiveDriveStore(({ participation }) => participation && selectBanner(participation));
  const liveDriveId = useLiveDriveStore(({ participation }) => participation?.drive.id);
  const isAdmitted = useLiveDriveStore(({ participation }) => participation?.admission === 'admitted');
  const isOwnDriveOpen = useIsOwnDriveOpen();
  if (!banner) return null;
  if (isOwnDriveOpen) return { ...banner, isDark: isAdmitted };
  return { ...banner, onPress: () => container?.navigate('LiveDrive', { liveDriveId }, { pop: true }) };
}
