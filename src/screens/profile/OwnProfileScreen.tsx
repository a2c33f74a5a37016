import type { ReactNode } from 'react';
import { Screen } from '@/components/ui';

export function OwnProfileScreen(): ReactNode {
  return <Screen />;
}
