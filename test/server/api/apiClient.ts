import type { OperationInput } from '@vintem/domain';
import { afterAll } from 'vitest';
import { listenOnLoopback } from '../../../dev/stack/listenOnLoopback';
import { createApi } from '../../../functions/src/api/createApi';
import type { LocalServer } from '../../support/LocalServer';
import type { TestCompany } from '../../support/TestCompany';

export type ApiClient = Awaited<ReturnType<Awaited<ReturnType<typeof setUpApi>>['createClient']>>;

export async function readReply(response: Response) {
  return { status: response.status, headers: response.headers, body: JSON.parse(await response.text()) };
}

/** Serves the API over HTTP on loopback, for one test file. */
export async function setUpApi(server: LocalServer) {
  const listener = await listenOnLoopback(
    createApi(() => server.context),
    0,
  );
  afterAll(listener.close);
  const url = `${listener.url}/v1`;

  /** By default, with a new key that has every scope and unit. */
  async function createClient(company: TestCompany, options: Partial<OperationInput<'createApiKey'>> = {}) {
    const { apiKeyId, key } = await company.owner.call('createApiKey', {
      name: 'ERP',
      scopes: ['charges', 'reconcile'],
      unitIds: null,
      ...options,
    });
    const send = async (path: string, init: { method?: string; body?: string; headers?: Record<string, string> }) =>
      readReply(await fetch(url + path, { ...init, headers: { authorization: `Bearer ${key}`, ...init.headers } }));

    return {
      apiKeyId,
      key,
      send,
      get: (path: string, query: Record<string, string> = {}) => send(`${path}?${new URLSearchParams(query)}`, {}),
      post: (path: string, body?: object, idempotencyKey?: string) =>
        send(path, {
          method: 'POST',
          body: JSON.stringify(body),
          headers: { 'content-type': 'application/json', ...(idempotencyKey && { 'idempotency-key': idempotencyKey }) },
        }),
    };
  }

  return { url, createClient };
}

/** Follows `nextCursor` to the end, calling `afterPage` between pages. */
export async function readAllPages(
  client: ApiClient,
  path: string,
  query: Record<string, string>,
  afterPage?: () => Promise<unknown>,
): Promise<{ ids: string[]; nextUpdatedAfter: string }> {
  const ids: string[] = [];
  for (let cursor = ''; ;) {
    const { status, body } = await client.get(path, { ...query, ...(cursor && { cursor }) });
    if (status !== 200) throw new Error(`${path} answered ${status}: ${JSON.stringify(body)}`);
    ids.push(...body.data.map((item: { id: string }) => item.id));
    if (!body.hasMore) return { ids, nextUpdatedAfter: body.nextUpdatedAfter };
    cursor = body.nextCursor;
    await afterPage?.();
  }
}
