import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import type { ServerContext } from '../../../functions/src/core/context';
import type { LocalServer } from '../../support/LocalServer';
import { applyMutation, describeMutation, generateMutations } from './mutations';

const WRITE_METHODS = ['create', 'set', 'update', 'delete'];
/** Every authenticated API request is counted, and marks its key as used. */
const API_USAGE_PATH = /\/apiKeys\/[^/]+(\/rateLimitShards\/\d+)?$/;

export interface Reply {
  status: number;
  /** The error's explanation, for a refused request. */
  message?: string;
}

export interface Target {
  /** Called for each mutation, so that an accepted one does not make the next a duplicate. */
  buildRequest: () => unknown;
  sendRequest: (context: ServerContext, json: string) => Promise<Reply>;
}

/** Sends each mutation of the target's request, and returns one line for each reply that breaks a rule. */
export async function findViolations(server: LocalServer, { buildRequest, sendRequest }: Target): Promise<string[]> {
  const violations: string[] = [];
  server.emails.length = 0;
  for (const mutation of await generateMutations(buildRequest())) {
    // Keeps a key below its rate limit, and puts each provider event after the previous one.
    server.clock.advance(1_000);
    const writtenPaths = new Set<string>();
    const firestore = recordWrites(server.context.firestore, writtenPaths);
    const { status, message } = await sendRequest(
      { ...server.context, firestore },
      applyMutation(buildRequest(), mutation),
    );

    const addViolation = (text: string): number => violations.push(`${describeMutation(mutation)}: ${text}`);
    const errorLog = server.logs.splice(0).find(({ severity }) => severity === 'error');
    const emailCount = server.emails.splice(0).length;
    const dataPaths = [...writtenPaths].filter((path) => !API_USAGE_PATH.test(path));
    if (status >= 500 || errorLog)
      addViolation(`${status} ${String(errorLog?.fields?.error ?? message).slice(0, 200)}`);
    else if (status < 400 && mutation.isMalformed) addViolation('accepted');
    else if (status >= 400 && !message) addViolation(`${status} with no message`);
    else if (status >= 400 && dataPaths.length + emailCount > 0) {
      addViolation(`${status} after sending ${emailCount} e-mails and writing ${dataPaths}`);
    }
  }
  return violations;
}

/** Adds to `paths` each document that a write names, unless a later write deletes what an earlier one created. */
function recordWrites(firestore: Firestore, paths: Set<string>): Firestore {
  function createBatch(): WriteBatch {
    const pendingWrites: { method: string; path: string }[] = [];
    return new Proxy(firestore.batch(), {
      get:
        (batch, method: keyof WriteBatch) =>
        (...inputs: [{ path: string }]) => {
          if (WRITE_METHODS.includes(method)) pendingWrites.push({ method, path: inputs[0].path });
          if (method === 'commit') for (const write of pendingWrites) recordWrite(write);
          return Reflect.apply(batch[method], batch, inputs);
        },
    });
  }

  const createdPaths = new Set<string>();
  function recordWrite({ method, path }: { method: string; path: string }): void {
    if (method === 'create') createdPaths.add(path);
    if (method === 'delete' && createdPaths.has(path)) paths.delete(path);
    else paths.add(path);
  }
  return Object.create(firestore, { batch: { value: createBatch } });
}
