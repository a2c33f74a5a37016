export const eventErrorMessages: Record<string, string> = {};
