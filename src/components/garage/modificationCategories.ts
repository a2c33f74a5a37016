import type { IconName } from '@/components/ui';
import type { ModificationCategory } from '@/domain/apiTypes';
import type { Tone } from '@/theme';

export const modificationCategories: { category: ModificationCategory; label: string; icon: IconName; tone: Tone }[] = [
  { category: 'engine', label: 'Engine', icon: 'flash-outline', tone: 'error' },
  { category: 'suspension', label: 'Suspension', icon: 'swap-vertical-outline', tone: 'primary' },
  { category: 'wheels', label: 'Wheels', icon: 'disc-outline', tone: 'purple' },
  { category: 'aero', label: 'Aero', icon: 'paper-plane-outline', tone: 'success' },
  { category: 'interior', label: 'Interior', icon: 'speedometer-outline', tone: 'warning' },
  { category: 'other', label: 'Other', icon: 'construct-outline', tone: 'neutral' },
];
