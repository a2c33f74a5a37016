export const driveSessionErrorMessages: Record<string, string> = {};
