import { logError } from '@/utils/logError';
import { hasErrorStatus } from '../api/client';

/** An unreachable server is expected, and the next sync retries. */
export function logUnlessUnreachable(operationName: string): (error: unknown) => void {
  return (error) => {
    if (!hasErrorStatus(error, null)) logError(operationName)(error);
  };
}
