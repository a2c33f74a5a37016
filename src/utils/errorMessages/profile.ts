export const profileErrorMessages: Record<string, string> = {};
