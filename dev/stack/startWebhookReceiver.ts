import { Hono } from 'hono';
import { listenOnLoopback, type LocalListener } from './listenOnLoopback';
import { PORTS } from './settings';

/** Stands in for an integrator's endpoint. */
export function startWebhookReceiver(onEvent: (event: { id: string; type: string }) => void): Promise<LocalListener> {
  const receiver = new Hono().post('*', async (http) => {
    onEvent(await http.req.json());
    return http.body(null, 204);
  });
  return listenOnLoopback(receiver, PORTS.webhookReceiver);
}
