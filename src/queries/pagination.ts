import type { InfiniteData } from '@tanstack/react-query';

type Page<Item> = { items: Item[]; nextCursor: string | null };

const initialPageParam: string | undefined = undefined;

/** Options for `useInfiniteQuery` over a `{items, nextCursor}` list. Its `data` becomes the flat items. */
export function buildPagedOptions<Item>(fetchPage: (cursor?: string) => Promise<Page<Item>>) {
  return {
    queryFn: ({ pageParam }: { pageParam?: string }) => fetchPage(pageParam),
    initialPageParam,
    getNextPageParam: (page: Page<Item>) => page.nextCursor ?? undefined,
    select: flattenPages<Item>,
  };
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
