import type { ReactNode } from 'react';
import { Screen } from '@/components/ui';

export function GroupsScreen(): ReactNode {
  return <Screen />;
}
