import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { transientQueryOptions } from '@/services/api/queryClient';

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  refetchInterval?: number;
  /** Keeps the previous results visible while new ones load, and saves none of them. */
  isSearch?: boolean;
}

/** data holds the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>({ fetchPage, isSearch, ...options }: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...(isSearch && { ...transientQueryOptions, placeholderData: keepPreviousData }),
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    select: flattenPages<Item>,
  });
}
