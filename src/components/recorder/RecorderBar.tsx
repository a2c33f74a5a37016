import type { ReactNode } from 'react';

export function RecorderBar(): ReactNode {
  return null;
}
