import type { IconName } from '@/components/ui';
import type { AchievementCode } from '@/domain/apiTypes';
import type { Tone } from '@/theme';

export const achievementStyles: Record<AchievementCode, { label: string; goal: string; icon: IconName; tone: Tone }> = {
  firstDrive: { label: 'First drive', goal: 'Record a drive.', icon: 'flag', tone: 'success' },
  thousandKm: { label: '1,000 km', goal: 'Record 1,000 km of driving.', icon: 'speedometer', tone: 'primary' },
  tenRoutes: { label: '10 routes', goal: 'Save ten routes.', icon: 'map', tone: 'purple' },
  joinedGroup: { label: 'Joined a group', goal: 'Join a group, or start your own.', icon: 'people', tone: 'warning' },
  organizedEvent: {
    label: 'Organized an event',
    goal: 'Plan a drive for other people.',
    icon: 'calendar',
    tone: 'error',
  },
};
