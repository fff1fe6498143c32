import type { InfiniteData, QueryFunctionContext } from '@tanstack/react-query';

type Page<Item> = { items: Item[]; nextCursor: string | null };

type PageContext = Pick<QueryFunctionContext, 'client' | 'signal'> & { pageParam?: string };

const initialPageParam: string | undefined = undefined;

/** Options for `useInfiniteQuery` over a `{items, nextCursor}` list. Its `data` becomes the flat items. */
export function buildPagedOptions<Item>(
  fetchPage: (cursor: string | undefined, context: PageContext) => Promise<Page<Item>>,
) {
  return {
    queryFn: (context: PageContext) => fetchPage(context.pageParam, context),
    initialPageParam,
    getNextPageParam: (page: Page<Item>) => page.nextCursor ?? undefined,
    select: flattenPages<Item>,
  };
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
