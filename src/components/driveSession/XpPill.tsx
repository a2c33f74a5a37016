import type { ReactNode } from 'react';
import { Pill } from '@/components/ui';
import { formatNumber } from '@/utils/units';

export function XpPill({ xp }: { xp: number }): ReactNode {
  return xp > 0 && <Pill label={`+${formatNumber(xp)} XP`} tone="success" />;
}
