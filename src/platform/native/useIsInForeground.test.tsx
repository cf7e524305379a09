import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useIsInForeground } from './useIsInForeground';

test.each([
  ['background', false],
  ['inactive', true],
  ['active', true],
] as const)('reports a change to %s as %s', async (appState, expectedIsInForeground) => {
  Object.assign(AppState, { currentState: expectedIsInForeground ? 'background' : 'active' });
  const { result } = await renderHook(useIsInForeground);

  await act(() => {
    Object.assign(AppState, { currentState: appState });
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);
  });

  expect(result.current).toBe(expectedIsInForeground);
});
