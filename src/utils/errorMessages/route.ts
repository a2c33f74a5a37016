export const routeErrorMessages: Record<string, string> = {};
