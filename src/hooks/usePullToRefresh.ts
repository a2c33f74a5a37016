import { useState } from 'react';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Shows the indicator for a pull only, not for a background refetch. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void Promise.resolve(refresh?.()).finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
