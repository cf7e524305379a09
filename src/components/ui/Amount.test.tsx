import { fireEvent, screen } from '@testing-library/react-native';

import { usePreferencesStore } from '@/store/preferences';

import { renderComponent } from '../../../test/components/renderComponent';
import { Amount } from './Amount';

const getFontSize = (text: string): number => screen.getByText(text).props.style.fontSize;

beforeEach(() => usePreferencesStore.setState({ areAmountsHidden: false }));

test('shows a minus sign and reads it as a word', async () => {
  await renderComponent(<Amount cents={-1197} />);

  expect(screen.getByText('− R$ 11,97')).toHaveAccessibleName('menos R$ 11,97');
});

test('hides the digits and the sign in privacy mode', async () => {
  usePreferencesStore.setState({ areAmountsHidden: true });
  await renderComponent(<Amount cents={-1197} />);

  expect(screen.getByText('R$ ••••')).toHaveAccessibleName('Valor oculto');
});

test('ignores privacy mode with isAlwaysVisible', async () => {
  usePreferencesStore.setState({ areAmountsHidden: true });
  await renderComponent(<Amount cents={30_000} size="display" isAlwaysVisible />);

  expect(screen.getByText('R$ 300,00')).toBeVisible();
});

test('shrinks further when the amount grows within the same width', async () => {
  await renderComponent(<Amount cents={10_000_000} size="hero" />);
  await fireEvent(screen.root!, 'layout', { nativeEvent: { layout: { width: 200 } } });
  const initialFontSize = getFontSize('R$ 100.000,00');

  await screen.rerender(<Amount cents={100_000_000} size="hero" />);

  expect(getFontSize('R$ 1.000.000,00')).toBeLessThan(initialFontSize);
});
