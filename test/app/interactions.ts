import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits until the control is enabled. */
export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'tab',
  name: string | RegExp,
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function pressButtons(...names: string[]): Promise<void> {
  for (const name of names) await pressButton(name);
}

/** Opens a filter chip and picks one of its options. */
export async function chooseFilter(filterName: string, optionName: string | RegExp): Promise<void> {
  await pressButton(new RegExp(`^${filterName}(:|$)`));
  await pressControl('radio', optionName);
}
