// Usage: jest.mock('firebase/firestore', () => jest.requireActual('./readCounter').createCountingFirestore());
import type { DocumentSnapshot, QuerySnapshot } from 'firebase/firestore';

type SnapshotHandler = (snapshot: DocumentSnapshot | QuerySnapshot) => void;

/** One item for each listener that the server has answered. Firestore bills an empty result as one read. */
const readCountBySource = new Map<object, number>();

export function createCountingFirestore(): object {
  const firestore = jest.requireActual('firebase/firestore');
  return {
    ...firestore,
    onSnapshot: (source: object, options: object, onNext: SnapshotHandler, onError: unknown) =>
      firestore.onSnapshot(
        source,
        options,
        (snapshot: DocumentSnapshot | QuerySnapshot) => {
          if (!snapshot.metadata.fromCache) readCountBySource.set(source, 'size' in snapshot ? snapshot.size || 1 : 1);
          onNext(snapshot);
        },
        onError,
      ),
  };
}

/** Returns the documents read since the previous call. */
export function takeReadCount(): number {
  const readCount = [...readCountBySource.values()].reduce((total, count) => total + count, 0);
  readCountBySource.clear();
  return readCount;
}
