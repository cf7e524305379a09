import { createQueryListener, type Listener } from './listeners';
import type { Identified, QuerySource } from './sources';

/** Listens to several queries, and reports their concatenated rows once all of them have answered. */
export function createCombinedListener<Row extends Identified>(sources: QuerySource<Row>[]): Listener<Row[]> {
  return {
    open(firestore, observer) {
      const rowsByIndex = new Map<number, Row[]>();
      const subscriptions = sources.map((source, sourceIndex) =>
        createQueryListener(source).open(firestore, {
          ...observer,
          onData(update) {
            rowsByIndex.set(sourceIndex, update(rowsByIndex.get(sourceIndex)));
            if (rowsByIndex.size < sources.length) return;
            observer.onData(() => sources.flatMap((_, index) => rowsByIndex.get(index) ?? []));
          },
        }),
      );
      return { close: () => subscriptions.forEach((subscription) => subscription.close()) };
    },
  };
}
