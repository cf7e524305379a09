import { expect, test } from 'vitest';
import { z } from 'zod';
import type { ServerContext } from '../../../functions/src/core/context';
import { createProviderWebhook } from '../../../functions/src/provider/createProviderWebhook';
import { providerEventsSchema, type ProviderEventType } from '../../../functions/src/provider/events';
import { buildSignedRequest } from '../../fakeProvider/signEvents';
import { setUpTestServer } from '../../support/setUpTestServer';
import { findViolations, type Reply } from './findViolations';
import { buildValidEvents, createInputFixture } from './validRequests';

/** A well-formed event with an unknown sale or dispute, or a later date, has arrived early. The provider resends it. */
const EARLY_EVENT_MESSAGE =
  /^(No document \S+ in sales|Dispute .+ has no chargeback|occurredAt \S+ has not come) yet$/s;

const replySchema = z.object({
  message: z.string().optional(),
  results: z.array(z.object({ message: z.string().optional() })).optional(),
});

const server = await setUpTestServer();
const fixture = await createInputFixture(server);
const validEvents = buildValidEvents(fixture);
const eventTypes = Object.keys(validEvents).filter((type): type is ProviderEventType => type in validEvents);

async function sendBody(context: ServerContext, body: string): Promise<Reply> {
  const response = await createProviderWebhook(() => context).request('/', buildSignedRequest(body));
  const reply = replySchema.parse(await response.json());
  const message = reply.message ?? reply.results?.[0]?.message;
  // An early event is held to the rules of a refused one: it must write nothing.
  return { status: EARLY_EVENT_MESSAGE.test(message ?? '') ? 409 : response.status, message };
}

test.each(eventTypes)('%s with a bad field gets a client error and writes nothing', async (type) => {
  const buildRequest = (): object => ({ type, ...buildValidEvents(fixture)[type] });
  expect(providerEventsSchema.safeParse({ events: [buildRequest()] }).error).toBeUndefined();

  const violations = await findViolations(server, {
    buildRequest,
    sendRequest: (context, json) => sendBody(context, `{"events":[${json}]}`),
  });

  expect(violations).toEqual([]);
});

test('refuses a bad list of events', async () => {
  expect(await findViolations(server, { buildRequest: () => ({ events: [] }), sendRequest: sendBody })).toEqual([]);
});

test('leaves a sound ledger after the mutations that were accepted', async () => {
  expect(await fixture.company.verifyLedger()).toEqual([]);
});
