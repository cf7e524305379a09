import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { Button, Text } from '@/components/ui';
import { useActionCode } from '@/hooks/useActionCode';
import { useIdentityConfirmation } from '@/hooks/useIdentityConfirmation';
import { useOperation } from '@/hooks/useOperation';
import { useCompany } from '@/hooks/useCompany';
import { useSession } from '@/hooks/useSession';

import { getInboxCode } from '../support/inbox';
import { createTestCompany } from '../support/TestCompany';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';
import { createTestPlatform } from './testPlatform';

const { getServer } = setUpAppTests();

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function submitPassword(password: string) {
  await fireEvent.changeText(await screen.findByLabelText('Password'), password);
  await pressButton('Confirm password');
}

function PixKeyChange() {
  const pixKey = { type: 'email', value: 'novo@aurora.example' } as const;
  const changePixKey = useOperation('changeSettlementPixKey');
  const { runWithActionCode, actionCodeSheet } = useActionCode();
  const [outcome, setOutcome] = useState('');

  async function start() {
    const result = await runWithActionCode({ kind: 'changePixKey', pixKey }, (actionCode) =>
      changePixKey.mutateAsync({ pixKey, actionCode }),
    );
    setOutcome(result ? 'changed' : 'canceled');
  }

  return (
    <>
      <Button label="Start" onPress={start} />
      <Text>{outcome}</Text>
      {actionCodeSheet}
    </>
  );
}

function IdentityCheck() {
  const { confirmIdentity, identitySheet } = useIdentityConfirmation();
  const [outcome, setOutcome] = useState('');
  return (
    <>
      <Button label="Start" onPress={async () => setOutcome(`confirmed: ${await confirmIdentity('Withdraw')}`)} />
      <Text>{outcome}</Text>
      {identitySheet}
    </>
  );
}

function PasswordChange() {
  const { renewSession } = useSession();
  const { company } = useCompany();
  const changePassword = useOperation('changePassword');
  const { requestPasswordToken, identitySheet } = useIdentityConfirmation();
  const [outcome, setOutcome] = useState('');

  async function start() {
    const passwordToken = (await requestPasswordToken('Change password')) ?? '';
    await renewSession(() => changePassword.mutateAsync({ passwordToken, newPassword: 'a-brand-new-password' }));
    setOutcome('changed');
  }

  return (
    <>
      <Button label="Start" onPress={start} />
      <Text>{outcome}</Text>
      <Text>{company.tradeName}</Text>
      {identitySheet}
    </>
  );
}

test('an action that needs a code completes with the mailed one, after a wrong one', async () => {
  const { owner } = await createTestCompany(getServer());
  await renderApp({ user: owner, content: <PixKeyChange /> });
  await pressButton('Start');
  await screen.findByLabelText('6-digit code');
  const code = await getInboxCode(owner.email);

  await fireEvent.changeText(screen.getByLabelText('6-digit code'), code === '000000' ? '111111' : '000000');
  await screen.findByText(/Wrong code/);
  await fireEvent.changeText(screen.getByLabelText('6-digit code'), code);

  expect(await screen.findByText('changed')).toBeOnTheScreen();
});

test('a canceled biometric prompt does not confirm', async () => {
  const { owner } = await createTestCompany(getServer());
  const platform = createTestPlatform({ authenticationResult: 'canceled' });
  await renderApp({ user: owner, platform, content: <IdentityCheck /> });

  await pressButton('Start');

  expect(await screen.findByText('confirmed: false')).toBeOnTheScreen();
});

test('a phone with no screen lock confirms with the right password only', async () => {
  const { owner } = await createTestCompany(getServer());
  const platform = createTestPlatform({ authenticationMethod: 'none' });
  await renderApp({ user: owner, platform, content: <IdentityCheck /> });
  await pressButton('Start');

  await submitPassword('not-the-password');
  await screen.findByText(/Wrong password/);
  await submitPassword(owner.password);

  expect(await screen.findByText('confirmed: true')).toBeOnTheScreen();
});

test('live data continues after a password change replaces the token', async () => {
  const company = await createTestCompany(getServer());
  await renderApp({ user: company.owner, content: <PasswordChange /> });
  await pressButton('Start');
  await submitPassword(company.owner.password);
  await screen.findByText('changed');

  await getServer().context.firestore.doc(`companies/${company.id}`).update({ tradeName: 'Padaria Nova' });

  expect(await screen.findByText('Padaria Nova')).toBeOnTheScreen();
});
