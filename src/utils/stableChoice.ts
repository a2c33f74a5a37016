import { memberColors } from '@/theme/colors';

/** Returns the same option for the same UUID. The server's pages choose covers by the same rule. */
export function chooseById<Option>(id: string, options: readonly Option[]): Option {
  const lastByte = parseInt(id.slice(-2), 16) || 0;
  return options[lastByte % options.length];
}

export function getMemberColor(userId: string): string {
  return chooseById(userId, memberColors);
}
