import { accountErrorMessages } from './account';
import { driveSessionErrorMessages } from './driveSession';
import { eventErrorMessages } from './event';
import { generalErrorMessages } from './general';
import { groupErrorMessages } from './group';
import { liveDriveErrorMessages } from './liveDrive';
import { profileErrorMessages } from './profile';
import { routeErrorMessages } from './route';

const messagesByCode: Record<string, string | undefined> = {
  ...generalErrorMessages,
  ...accountErrorMessages,
  ...groupErrorMessages,
  ...eventErrorMessages,
  ...liveDriveErrorMessages,
  ...routeErrorMessages,
  ...driveSessionErrorMessages,
  ...profileErrorMessages,
};

/** Returns the user's words for an API error code. */
export function describeErrorCode(code: string): string {
  return messagesByCode[code] ?? 'Something went wrong. Try again.';
}

export function describeError(error: unknown): string {
  return describeErrorCode(error instanceof Error && 'code' in error ? String(error.code) : 'unknown');
}
