import type { ReactNode } from 'react';
import { hasErrorStatus } from '@/services/api/client';
import { radii } from '@/theme';
import { ScrollScreen } from './Screen';
import { Skeleton, SkeletonBlock, SkeletonCards } from './Skeleton';
import { LoadError } from './StatusMessage';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Saved data outlasts a failed refetch, unless the server says that the user may no longer see it. */
export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return hasErrorStatus(error, 404) ? undefined : data;
}

/** Shows a section's data, its skeleton or its error. */
export function QueryView<Data>({ query, skeleton = <SkeletonCards />, children }: QueryViewProps<Data>): ReactNode {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  if (query.error) return <LoadError error={query.error} onRetry={() => void query.refetch()} />;
  return skeleton;
}

/** A QueryView for a whole screen: children renders the screen, and the other states get a header with title. */
export function QueryScreen<Data>({
  title,
  query,
  skeleton,
  children,
}: QueryViewProps<Data> & { title: string }): ReactNode {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <ScrollScreen title={title}>
      <QueryView query={query} skeleton={skeleton ?? <DetailSkeleton />}>
        {children}
      </QueryView>
    </ScrollScreen>
  );
}

function DetailSkeleton(): ReactNode {
  return (
    <>
      <Skeleton>
        <SkeletonBlock height={168} borderRadius={radii.card} />
      </Skeleton>
      <SkeletonCards count={3} thumbnailSize={42} />
    </>
  );
}
