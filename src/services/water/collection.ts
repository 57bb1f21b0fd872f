import * as v from 'valibot';

import { type Access, getJson, readReply } from '../http';

const pageSchema = v.object({
  features: v.array(v.unknown()),
  links: v.optional(v.array(v.object({ rel: v.optional(v.string()), href: v.string() })), []),
});

/** One page of a USGS collection, and the query for the next if there is one. */
export async function getPage(
  access: Access,
  collection: string,
  query: string,
  signal: AbortSignal,
): Promise<{ features: unknown[]; nextQuery?: string }> {
  const url = `${access.urls.water}/ogcapi/v1/collections/${collection}/items?${query}`;
  const { features, links } = readReply(pageSchema, await getJson(access, url, signal));
  // Only the link's query is followed, so that no reply can send the position to another host.
  return { features, nextQuery: links.find(({ rel }) => rel === 'next')?.href.replace(/^[^?]*\??/, '') };
}
