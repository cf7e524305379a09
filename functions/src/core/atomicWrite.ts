import { setTimeout as sleep } from 'node:timers/promises';
import { DomainError } from '@vintem/domain';
import {
  FieldValue,
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type WriteBatch,
} from 'firebase-admin/firestore';

const MAX_ATTEMPTS = 25;
const MAX_BACKOFF_MS = 400;
const CONFLICT_STATUSES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
  GrpcStatus.NOT_FOUND,
];

/** Numbers to add to a document, nested as its maps are. */
export interface Increments {
  [field: string]: number | Increments;
}

interface PendingIncrement {
  reference: DocumentReference;
  fields: DocumentData;
  increments: Increments;
}

/**
 * Writes that commit together or not at all. A write that takes a snapshot commits only if the document is still as
 * it was read. This optimistic check holds no lock, where a transaction makes conflicting requests wait for seconds.
 */
export class AtomicWrite {
  private readonly batch: WriteBatch;
  private readonly pendingIncrements = new Map<string, PendingIncrement>();
  private hasWrites = false;

  constructor(firestore: Firestore) {
    this.batch = firestore.batch();
  }

  /** Conflicts if the document exists. */
  create<T extends DocumentData>(reference: DocumentReference<T>, data: NoInfer<T>): void {
    this.getBatch().create<DocumentData, DocumentData>(reference, withUpdateTime(data));
  }

  /** Overwrites the document, with no check. */
  set<T extends DocumentData>(reference: DocumentReference<T>, data: NoInfer<T>): void {
    this.getBatch().set<DocumentData, DocumentData>(reference, withUpdateTime(data));
  }

  /** Conflicts if the document changed after `snapshot`. With no `changes`, it makes concurrent writers conflict. */
  update<T extends DocumentData>(snapshot: DocumentSnapshot<T>, changes: NoInfer<Partial<T>>): void {
    this.getBatch().update<DocumentData, DocumentData>(snapshot.ref, withUpdateTime(changes), {
      lastUpdateTime: snapshot.updateTime,
    });
  }

  /** Changes fields, or dotted field paths, whose new value does not depend on what the document holds. */
  updateUnchecked(reference: DocumentReference<DocumentData>, changes: DocumentData): void {
    this.getBatch().update(reference, withUpdateTime(changes));
  }

  /** Creates or updates, and conflicts if the document was created or changed after `snapshot`. */
  save<T extends DocumentData>(snapshot: DocumentSnapshot<T>, data: NoInfer<T>): void {
    if (snapshot.exists) this.update(snapshot, data);
    else this.create(snapshot.ref, data);
  }

  /** Conflicts if the document changed after `snapshot`. */
  delete(snapshot: DocumentSnapshot<DocumentData>): void {
    this.getBatch().delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
  }

  deleteUnchecked(reference: DocumentReference<DocumentData>): void {
    this.getBatch().delete(reference);
  }

  /** Sets `fields` and adds `increments` without reading. All calls for one document become one write. */
  increment<T extends DocumentData>(
    reference: DocumentReference<T>,
    fields: NoInfer<Partial<T>>,
    increments: Increments,
  ): void {
    const pending = this.pendingIncrements.get(reference.path) ?? { reference, fields, increments: {} };
    addIncrements(pending.increments, increments);
    this.pendingIncrements.set(reference.path, pending);
  }

  async commit(): Promise<void> {
    for (const { reference, fields, increments } of this.pendingIncrements.values()) {
      this.getBatch().set(reference, { ...fields, ...toFieldValues(increments) }, { merge: true });
    }
    if (this.hasWrites) await this.batch.commit();
  }

  private getBatch(): WriteBatch {
    this.hasWrites = true;
    return this.batch;
  }
}

/**
 * Runs `buildWrite` and commits what it wrote, again from the start after a conflict.
 * `buildWrite` can run several times, so it calls no provider and sends no e-mail.
 */
export async function runAtomically<Result>(
  context: { firestore: Firestore },
  buildWrite: (write: AtomicWrite) => Promise<Result> | Result,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    const write = new AtomicWrite(context.firestore);
    const result = await buildWrite(write);
    try {
      await write.commit();
      return result;
    } catch (cause) {
      if (!isConflict(cause)) throw cause;
      if (attempt === MAX_ATTEMPTS) {
        throw new DomainError('busy', { message: `The write conflicted ${MAX_ATTEMPTS} times`, cause });
      }
    }
    await sleep(Math.random() * Math.min(MAX_BACKOFF_MS, 5 * 2 ** attempt));
  }
}

function isConflict(error: unknown): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && CONFLICT_STATUSES.includes(error.code);
}

function withUpdateTime(data: DocumentData): DocumentData {
  return { ...data, updatedAt: FieldValue.serverTimestamp() };
}

function addIncrements(target: Increments, source: Increments): void {
  for (const [field, value] of Object.entries(source)) {
    const current = target[field];
    if (typeof value === 'number') {
      target[field] = value + (typeof current === 'number' ? current : 0);
    } else {
      const nested = typeof current === 'object' ? current : {};
      addIncrements(nested, value);
      target[field] = nested;
    }
  }
}

function toFieldValues(increments: Increments): DocumentData {
  return Object.fromEntries(
    Object.entries(increments).map(([field, value]) => [
      field,
      typeof value === 'number' ? FieldValue.increment(value) : toFieldValues(value),
    ]),
  );
}
