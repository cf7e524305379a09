import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export const VERIFICATION_BANNER = /We are verifying your registration/;

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Answers the first three steps, and stops at the ID document. */
export async function answerQuestions(taxId: string, tradeName = 'Padaria Aurora') {
  await fillField('CNPJ or CPF', taxId);
  await pressButton('Continue');
  await fillField('Legal name', `${tradeName} Ltda`);
  await fillField('Trade name', tradeName);
  await pressButton('Continue');
  await fillField('PIX key', 'caixa@aurora.example');
  await pressButton('Continue');
}

export async function takePhoto() {
  await pressButton('Open the camera');
  await pressButton('Take photo');
  await screen.findByLabelText('Photo of the ID');
}
