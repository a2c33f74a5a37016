import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** The callers that await a screen's result. Route params must be serializable, so they carry only a request id. */
export class ScreenResults<Result> {
  private readonly resolvers = new Map<number, (result: Result | null) => void>();
  private lastRequestId = 0;

  /** Resolves with null if the user leaves the screen without a result. */
  requestResult(openScreen: (requestId: number) => void): Promise<Result | null> {
    return new Promise((resolve) => {
      this.resolvers.set(++this.lastRequestId, resolve);
      openScreen(this.lastRequestId);
    });
  }

  resolveRequest(requestId: number | undefined, result: Result | null): void {
    if (requestId === undefined) return;
    this.resolvers.get(requestId)?.(result);
    this.resolvers.delete(requestId);
  }
}

/** Returns the function that closes the screen and hands its result to the caller. */
export function useCloseWithResult<Result>(
  results: ScreenResults<Result>,
  requestId: number | undefined,
): (result: Result) => void {
  const navigation = useNavigation();

  useEffect(
    () => navigation.addListener('beforeRemove', () => results.resolveRequest(requestId, null)),
    [navigation, results, requestId],
  );

  return (result) => {
    results.resolveRequest(requestId, result);
    // A second tap during the closing animation would close the caller's screen too.
    if (navigation.isFocused()) navigation.goBack();
  };
}
