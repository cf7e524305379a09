import { screen, waitFor } from '@testing-library/react-native';

type HostElement = ReturnType<typeof screen.getByText>;

const AMOUNT_PATTERN = /(−\s)?R\$\s([\d.]+,\d\d)/;

function getTextContent(node: HostElement | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** The first amount in the smallest ancestor of `element` that has one. */
function findNearestCents(element: HostElement | null): number | undefined {
  if (element === null) return undefined;
  const match = AMOUNT_PATTERN.exec(getTextContent(element));
  return match ? Number((match[1] ? '-' : '') + match[2].replace(/\D/g, '')) : findNearestCents(element.parent);
}

/** Waits until the first occurrence of each label on the screen has the expected amount beside it. */
export async function expectFigures(expectedCentsByLabel: Record<string, number>): Promise<void> {
  // Adding zero turns -0 into 0.
  const expected = Object.entries(expectedCentsByLabel).map(([label, cents]) => [label, cents + 0] as const);
  await waitFor(() => {
    const actual = expected.map(([label]) => [label, findNearestCents(screen.queryAllByText(label)[0] ?? null)]);
    expect(actual).toEqual(expected);
  });
}
