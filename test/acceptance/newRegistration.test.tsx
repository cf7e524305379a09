import { randomUUID } from 'node:crypto';
import { generateCnpj } from '@brazilian-utils/brazilian-utils/generate-cnpj';
import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../app/interactions';
import { answerQuestions, takePhoto, VERIFICATION_BANNER } from '../app/onboardingSteps';
import { renderApp } from '../app/renderApp';
import { setUpAppTests } from '../app/setUpAppTests';
import { getInboxCode } from '../support/inbox';

const { getServer } = setUpAppTests();

test('1. New registration', async () => {
  const email = `${randomUUID()}@example.com`;
  const app = await renderApp();
  await pressButton('Create account');
  await fillField('Your name', 'Dora Reis');
  await fillField('E-mail', email);
  await fillField('Password', 'a-long-password');
  await pressButton('Continue');
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', await getInboxCode(email));

  await answerQuestions(generateCnpj());
  await takePhoto();
  await pressButton('Submit registration');

  expect(await screen.findByText("Today's sales")).toBeOnTheScreen();
  expect(screen.getByText(VERIFICATION_BANNER)).toBeOnTheScreen();
  const { firestore } = getServer().context;
  const user = await firestore.doc(`users/${app.backend.auth.currentUser?.uid}`).get();
  const company = await firestore.doc(`companies/${user.get('companyIds')[0]}`).get();
  expect(company.data()).toMatchObject({ status: 'pending', tradeName: 'Padaria Aurora' });

  await pressButton(VERIFICATION_BANNER);
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});
