import { randomUUID } from 'node:crypto';
import { operations, type OperationInput, type OperationName, type OperationResponse } from '@vintem/domain';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { EMULATOR_ENVIRONMENT, SERVER_PARAMETERS, SERVER_SECRETS } from '../../dev/stack/settings';
import type { Caller } from '../../functions/src/callables/authorize';
import { runOperation } from '../../functions/src/callables/runOperation';
import { parseConfig } from '../../functions/src/core/config';
import type { ServerContext } from '../../functions/src/core/context';
import { createServerContext } from '../../functions/src/core/createServerContext';
import type { LogFields } from '../../functions/src/core/logger';
import type { Email } from '../../functions/src/core/mailer';
import { createProviderWebhook } from '../../functions/src/provider/createProviderWebhook';
import { FakeProviderClient } from '../fakeProvider/FakeProviderClient';
import { startFakeProvider } from '../fakeProvider/startFakeProvider';
import { findEmailCode } from './findEmailCode';

export interface LogRecord {
  severity: 'info' | 'warn' | 'error';
  message: string;
  fields?: LogFields;
}

/** Follows the machine's clock until it is set. */
class TestClock {
  private fixedMs: number | null = null;

  getNow = (): Date => new Date(this.fixedMs ?? Date.now());

  set(instant: string | Date): void {
    this.fixedMs = new Date(instant).getTime();
  }

  advance(durationMs: number): void {
    this.fixedMs = this.getNow().getTime() + durationMs;
  }

  reset(): void {
    this.fixedMs = null;
  }
}

export type LocalServer = Awaited<ReturnType<typeof startLocalServer>>;

export interface LocalServerOptions {
  projectId: string;
  /** Overrides of the server's configuration. */
  parameters?: Record<string, string>;
  /** A running fake provider to call. Without it, the server has one of its own. */
  sharedProviderUrl?: string;
}

/** Runs the production server code in this process against the emulators, with a clock, an inbox and a log to inspect. */
export async function startLocalServer({ projectId, parameters, sharedProviderUrl }: LocalServerOptions) {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const app = initializeApp({ projectId }, randomUUID());
  const clock = new TestClock();
  const emails: Email[] = [];
  const logs: LogRecord[] = [];

  const webhook = createProviderWebhook(() => context);
  const ownProvider = await startFakeProvider({ port: 0, sendWebhook: (request) => webhook.request('/', request) });
  const providerUrl = sharedProviderUrl ?? ownProvider.url;
  const config = parseConfig({ ...SERVER_PARAMETERS, ...SERVER_SECRETS, PROVIDER_URL: providerUrl, ...parameters });
  const recordLog = (severity: LogRecord['severity']) => (message: string, fields?: LogFields) => {
    logs.push({ severity, message, fields });
  };
  const context: ServerContext = {
    ...createServerContext(app, config),
    getNow: clock.getNow,
    mailer: { sendEmail: async (email) => void emails.push(email) },
    logger: { info: recordLog('info'), warn: recordLog('warn'), error: recordLog('error') },
  };

  return {
    projectId,
    context,
    clock,
    emails,
    logs,
    webhook,
    /** The provider that this server calls. A shared one sends its events to the Functions emulator. */
    provider: new FakeProviderClient(providerUrl),
    /** Always delivers to this process, and so at this clock. */
    sendEvents: (events: Parameters<FakeProviderClient['sendEvents']>[0]) =>
      new FakeProviderClient(ownProvider.url).sendEvents(events),

    /** Calls an operation as the callable wrapper does. It rejects with the DomainError. */
    call<Name extends OperationName>(
      caller: Caller | undefined,
      operation: Name,
      request: OperationInput<Name>,
      companyId?: string,
    ) {
      const call = { callable: operations[operation].callable, caller, data: { operation, companyId, request } };
      return runOperation(context, call) as Promise<OperationResponse<Name>>;
    },

    getLatestCode(address: string): string {
      const code = findEmailCode(emails.findLast((email) => email.to === address));
      if (!code) throw new Error(`No e-mail with a code was sent to ${address}`);
      return code;
    },

    async stop(): Promise<void> {
      ownProvider.close();
      await context.firestore.terminate();
      await deleteApp(app);
    },
  };
}
