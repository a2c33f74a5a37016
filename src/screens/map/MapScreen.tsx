import type { ReactNode } from 'react';
import { Screen } from '@/components/ui';

export function MapScreen(): ReactNode {
  return <Screen />;
}
