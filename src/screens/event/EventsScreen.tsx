import type { ReactNode } from 'react';
import { Screen } from '@/components/ui';

export function EventsScreen(): ReactNode {
  return <Screen />;
}
