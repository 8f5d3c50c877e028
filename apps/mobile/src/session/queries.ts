import type { Api, Input, InputArgs, Output } from '@car-meet-map/client/api';
import { getConfig, type ServerConfig } from '@car-meet-map/contract/config';
import type { Endpoint } from '@car-meet-map/contract/endpoint';
import { MAX_PAGE_SIZE, type Page } from '@car-meet-map/contract/paging';
import { getMe, type Me } from '@car-meet-map/contract/users';
import {
  useInfiniteQuery,
  type keepPreviousData,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from './account';

type Freshness = Pick<UseQueryOptions<never>, 'staleTime' | 'gcTime'> & {
  enabled?: boolean;
  placeholderData?: typeof keepPreviousData;
  refetchInterval?: number;
};

/** The first part of a query's key, which is all that refreshing needs. */
export const keyOf = ({ path }: Endpoint): [string] => [path];

export function useRead<E extends Endpoint>(
  endpoint: E,
  input?: Input<E>,
  freshness?: Freshness,
): UseQueryResult<Output<E>> {
  const { api } = useAccount();
  return useQuery({ ...readQuery(api, endpoint, input), ...(freshness as object) });
}

/** What `useRead` asks the cache for, so that it can also be fetched ahead. */
export function readQuery<E extends Endpoint>(
  api: Api,
  endpoint: E,
  input?: Input<E>,
): { queryKey: unknown[]; queryFn(context: { signal: AbortSignal }): Promise<Output<E>> } {
  return {
    queryKey: input ? [...keyOf(endpoint), input] : keyOf(endpoint),
    queryFn: ({ signal }) => api.call(endpoint, ...([{ ...input, signal }] as InputArgs<E>)),
  };
}

type ItemOf<E extends Endpoint> = Output<E> extends Page<infer Item> ? Item : never;

interface ListInput {
  params?: Record<string, string>;
  query?: object;
}

async function readPage<E extends Endpoint>(
  api: Api,
  endpoint: E,
  input: ListInput & { signal: AbortSignal },
): Promise<Page<ItemOf<E>>> {
  const page: unknown = await api.call(endpoint, ...([input as object] as InputArgs<E>));
  return page as Page<ItemOf<E>>;
}

/** A list that loads its next page as it is scrolled. */
export function useReadPages<E extends Endpoint>(
  endpoint: E,
  query: object,
  { params, ...freshness }: Freshness & Pick<ListInput, 'params'> = {},
): UseInfiniteQueryResult<ItemOf<E>[]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: [...keyOf(endpoint), 'pages', query, params],
    // Null, because that is what it would be after a round trip to the disk.
    initialPageParam: null as string | null,
    queryFn: ({ pageParam, signal }) =>
      readPage(api, endpoint, {
        params,
        query: { ...query, cursor: pageParam ?? undefined },
        signal,
      }),
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    ...(freshness as object),
  });
}

/** For a list's `onEndReached`. */
export function readOn({ hasNextPage, fetchNextPage }: UseInfiniteQueryResult<unknown>): void {
  if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
}

/** Every page of a list that is sorted or grouped on the phone. */
export function useReadAll<E extends Endpoint>(
  endpoint: E,
  { params, query, ...freshness }: Freshness & ListInput = {},
): UseQueryResult<ItemOf<E>[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...keyOf(endpoint), 'all', query, params],
    async queryFn({ signal }) {
      const items: ItemOf<E>[] = [];
      let cursor: string | undefined;
      do {
        const paged = { ...query, cursor, limit: MAX_PAGE_SIZE };
        const page = await readPage(api, endpoint, { params, query: paged, signal });
        items.push(...page.items);
        cursor = page.next ?? undefined;
      } while (cursor);
      return items;
    },
    ...(freshness as object),
  });
}

const RARELY = { staleTime: 60_000 };

/** Signed-in screens render only once this has loaded. */
export function useMe(): Me {
  return useRead(getMe, undefined, RARELY).data as Me;
}

/** Signed-in screens render only once this has loaded. */
export function useServerConfig(): ServerConfig {
  return useRead(getConfig, undefined, RARELY).data as ServerConfig;
}
