import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from './interactions';

export const VERIFICATION_BANNER = /We are verifying your registration/;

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
