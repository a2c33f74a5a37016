import type { ReactNode } from 'react';

export function CelebrationHost(): ReactNode {
  return null;
}
