import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { describeError } from '@/utils/errorMessages';

export function RouteImportError({ error }: { error: Error | null }): ReactNode {
  return error && <Notice tone="error" title="Couldn’t import that file" message={describeError(error)} />;
}
