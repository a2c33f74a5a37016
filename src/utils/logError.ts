/** Returns a rejection handler for background work whose failure the user cannot act on. */
export function logError(operationName: string): (error: unknown) => void {
  return (error) => console.warn(`Failed to ${operationName}: ${String(error)}`);
}
