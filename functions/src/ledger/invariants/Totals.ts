/** Sums by key. A key that was never added counts as zero. */
export class Totals {
  private readonly sums = new Map<string, number>();

  /** Adds a number under `path`, or each number nested in an object under `path` and its field names. */
  add(path: (string | number)[], value: unknown): void {
    if (typeof value === 'number') {
      const key = path.join('.');
      this.sums.set(key, (this.sums.get(key) ?? 0) + value);
    } else if (typeof value === 'object' && value !== null) {
      for (const [field, nestedValue] of Object.entries(value)) this.add([...path, field], nestedValue);
    }
  }

  /** Returns one sentence for each key whose sum differs in `expected`. */
  listDifferences(expected: Totals, labels: { subject: string; source: string }): string[] {
    return [...new Set([...this.sums.keys(), ...expected.sums.keys()])].flatMap((key) => {
      const actualSum = this.sums.get(key) ?? 0;
      const expectedSum = expected.sums.get(key) ?? 0;
      if (actualSum === expectedSum) return [];
      return `${labels.subject} ${key} is ${actualSum}, expected ${expectedSum} from ${labels.source}.`;
    });
  }
}
