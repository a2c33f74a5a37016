export const liveDriveErrorMessages: Record<string, string> = {};
