import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'tab',
  name: string | RegExp,
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
