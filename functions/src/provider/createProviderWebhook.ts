import { DomainError } from '@vintem/domain';
import { Hono } from 'hono';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { companyEventHandlers } from '../companies';
import type { ServerContext } from '../core/context';
import { getErrorFields } from '../core/logger';
import { BODY_TOO_LARGE_MESSAGE, isBodyTooLarge } from '../core/bodySize';
import { parseInput } from '../core/parseInput';
import { deviceEventHandlers } from '../devices';
import { payoutEventHandlers } from '../payouts';
import { saleEventHandlers } from '../sales';
import {
  providerEventsSchema,
  RetryableEventError,
  type EventDecision,
  type EventHandlers,
  type ProviderEvent,
  type ProviderEventType,
} from './events';

const eventHandlers: EventHandlers = {
  ...saleEventHandlers,
  ...companyEventHandlers,
  ...deviceEventHandlers,
  ...payoutEventHandlers,
};

type EventResult = { decision: EventDecision } | { decision: 'retry'; message: string };

/** Receives the provider's signed events. Nothing is applied unless the signature and every event are valid. */
export function createProviderWebhook(createContext: () => ServerContext): Hono {
  return new Hono().post('/', async (http) => {
    if (await isBodyTooLarge(http.req)) return http.json({ message: BODY_TOO_LARGE_MESSAGE }, 413);

    const context = createContext();
    let events: ProviderEvent[];
    try {
      const body = new Webhook(context.config.PROVIDER_WEBHOOK_SECRET).verify(await http.req.text(), http.req.header());
      events = parseInput(providerEventsSchema, body).events;
    } catch (error) {
      if (error instanceof WebhookVerificationError) return http.json({ message: error.message }, 401);
      if (error instanceof SyntaxError) return http.json({ message: 'The body is not valid JSON', param: null }, 400);
      if (error instanceof DomainError) return http.json({ message: error.message, param: error.param }, 400);
      throw error;
    }

    const results: EventResult[] = [];
    for (const event of events) results.push(await applyEvent(context, event.type, event));
    return http.json({ results }, results.some((result) => result.decision === 'retry') ? 503 : 200);
  });
}

async function applyEvent<Type extends ProviderEventType>(
  context: ServerContext,
  type: Type,
  event: ProviderEvent<Type>,
): Promise<EventResult> {
  try {
    return { decision: await eventHandlers[type](context, event) };
  } catch (error) {
    if (error instanceof RetryableEventError) {
      context.logger.warn('Provider event deferred', { type, reason: error.message });
      return { decision: 'retry', message: error.message };
    }
    context.logger.error('Provider event failed', { type, ...getErrorFields(error) });
    return { decision: 'retry', message: `Internal error in request ${context.requestId}` };
  }
}
