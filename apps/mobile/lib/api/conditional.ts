import { callApi } from './client';
import { ApiError } from './errors';
import type { ApiCall } from './transport';

const NOT_MODIFIED_STATUS = 304;

export type TaggedList<Item> = { items: Item[]; etag: string | null };

type ListResult<Item> = { data?: { items: Item[] }; error?: unknown; response: Response };
type Api = Parameters<ApiCall<ListResult<unknown>>>[0];

/** Fetches a content list. Resolves to `cachedList` when the server confirms its ETag. */
export async function fetchTaggedList<Item>(
  cachedList: TaggedList<Item> | undefined,
  call: (api: Api, headers: Record<string, string>) => Promise<ListResult<Item>>,
): Promise<TaggedList<Item>> {
  try {
    return await callApi(async (api) => {
      const result = await call(api, cachedList?.etag ? { 'If-None-Match': cachedList.etag } : {});
      const etag = result.response.headers.get('ETag');
      return { ...result, data: result.data && { items: result.data.items, etag } };
    });
  } catch (error) {
    const isNotModified = error instanceof ApiError && error.status === NOT_MODIFIED_STATUS;
    if (cachedList && isNotModified) return cachedList;
    throw error;
  }
}

export function selectItems<Item>(list: TaggedList<Item>): Item[] {
  return list.items;
}
