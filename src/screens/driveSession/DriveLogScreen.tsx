import type { ReactNode } from 'react';
import { Screen } from '@/components/ui';

export function DriveLogScreen(): ReactNode {
  return <Screen />;
}
