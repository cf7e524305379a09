import { generateCnpj } from '@brazilian-utils/brazilian-utils/generate-cnpj';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { getInboxCode } from '../support/inbox';
import { createTestCompany } from '../support/TestCompany';
import { createTestUser } from '../support/TestUser';
import { fillField, pressButton } from './interactions';
import { answerQuestions, takePhoto, VERIFICATION_BANNER } from './onboardingSteps';
import { interceptRequest } from './payoutActions';
import { renderApp, type RunningApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';
import { createTestPlatform } from './testPlatform';

const { getServer } = setUpAppTests();

const PICKED_IMAGE = { name: 'rg.png', mimeType: 'image/png', sizeBytes: 2_000_000 };

async function startOnboarding(platform = createTestPlatform()) {
  return renderApp({ user: await createTestUser(getServer()), platform });
}

function readStoredDrafts(app: RunningApp) {
  return [...app.platform.records.secureValues]
    .filter(([key]) => key.startsWith('onboardingDrafts/'))
    .flatMap(([, json]) => JSON.parse(json));
}

describe('the draft', () => {
  test('resumes at the same step after a restart, with text that was not yet confirmed', async () => {
    const app = await startOnboarding();
    await fillField('CNPJ or CPF', '52998224725');
    await pressButton('Continue');
    await fillField('Full name', 'Dora Re');

    await app.restart();

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Dora Re');
    await pressButton('Back');
    expect(await screen.findByLabelText('CNPJ or CPF')).toHaveDisplayValue('529.982.247-25');
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('529.982');
  });

  test('asks for another photo if the phone evicted the first', async () => {
    const app = await startOnboarding();
    await answerQuestions(generateCnpj());
    await takePhoto();
    await Promise.all(app.platform.listFileUris().map(app.platform.files.deleteFile));

    await app.restart();

    expect(await screen.findByRole('button', { name: 'Open the camera' })).toBeOnTheScreen();
  });

  test('is erased with its photo at sign-out', async () => {
    const app = await startOnboarding();
    await answerQuestions(generateCnpj());
    await takePhoto();

    await pressButton('Your account');
    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    await waitFor(() => expect(readStoredDrafts(app)).toEqual([]));
    expect(app.platform.listFileUris()).toEqual([]);
  });
});

test("the platform's back control returns to the previous step", async () => {
  await startOnboarding();
  await answerQuestions(generateCnpj());
  await screen.findByLabelText('Step 4 of 4');

  if (Platform.OS === 'android') await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  else await pressButton('Back');

  expect(await screen.findByLabelText('PIX key')).toHaveDisplayValue('caixa@aurora.example');
});

test('a PIX key that is both a CPF and a mobile number needs its type', async () => {
  await startOnboarding();
  await answerQuestions(generateCnpj());
  await screen.findByLabelText('Step 4 of 4');
  await pressButton('Back');

  await fillField('PIX key', '11900000083');
  await pressButton('Continue');
  await screen.findByRole('alert');
  await userEvent.press(screen.getByRole('radio', { name: /Mobile number/ }));
  await pressButton('Continue');
  await takePhoto();

  expect(screen.getByText('(11) 90000-0083')).toBeOnTheScreen();
});

describe('the ID document', () => {
  test('comes from a file when the camera is denied, and leaves the cache once submitted', async () => {
    const app = await startOnboarding(createTestPlatform({ cameraPermission: 'denied', pickedFile: PICKED_IMAGE }));
    await answerQuestions(generateCnpj());

    await pressButton('Open the camera');
    await pressButton("Open the phone's settings");
    expect(app.platform.records.settingsOpenCount).toBe(1);
    await pressButton('Choose a file');
    await pressButton('Submit registration');

    expect(await screen.findByText(VERIFICATION_BANNER)).toBeOnTheScreen();
    await waitFor(() => expect(readStoredDrafts(app)).toEqual([]));
    expect(app.platform.listFileUris()).toEqual([]);
  });

  test('is refused above 10 MB', async () => {
    await startOnboarding(createTestPlatform({ pickedFile: { ...PICKED_IMAGE, sizeBytes: 10_485_761 } }));
    await answerQuestions(generateCnpj());

    await pressButton('Choose a file');

    expect(await screen.findByText(/The file is over 10 MB/)).toBeOnTheScreen();
  });

  test('replaces the earlier photo on a retake', async () => {
    const app = await startOnboarding();
    await answerQuestions(generateCnpj());
    await takePhoto();
    const [firstUri] = app.platform.listFileUris();

    await pressButton('Retake');
    await pressButton('Take photo');

    await screen.findByLabelText('Photo of the ID');
    expect(app.platform.listFileUris()).toHaveLength(1);
    expect(app.platform.listFileUris()).not.toContain(firstUri);
  });

  test('stays after a failed upload, which a retry completes', async () => {
    const app = await startOnboarding();
    await answerQuestions(generateCnpj());
    await takePhoto();
    await getServer().provider.queueBehavior(readStoredDrafts(app)[0].companyId, 'merchant', { fault: 'dropRequest' });

    await pressButton('Submit registration');
    await screen.findByText(/The upload did not finish/);
    await pressButton('Submit registration');

    expect(await screen.findByText(VERIFICATION_BANNER)).toBeOnTheScreen();
  });
});

test('a registration whose reply is lost opens Home and erases the draft', async () => {
  const app = await startOnboarding();
  await answerQuestions(generateCnpj());
  await takePhoto();
  const interception = interceptRequest('submitCompany');
  await pressButton('Submit registration');

  const deliverRequest = await interception;
  await deliverRequest();

  expect(await screen.findByText(VERIFICATION_BANNER)).toBeOnTheScreen();
  await waitFor(() => expect(readStoredDrafts(app)).toEqual([]));
  expect(app.platform.listFileUris()).toEqual([]);
});

test('a tax ID of another company returns to its step with the reason', async () => {
  const taxId = generateCnpj();
  await createTestCompany(getServer(), { taxId });
  await startOnboarding();
  await answerQuestions(taxId);
  await takePhoto();

  await pressButton('Submit registration');

  expect(await screen.findByText(/Another company already has this CNPJ or CPF/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 1 of 4')).toBeOnTheScreen();
});

test('a rejected company sees the reason and resubmits, keeping the answers that it leaves alone', async () => {
  const taxId = generateCnpj();
  const company = await createTestCompany(getServer(), { status: 'pending', taxId });
  await company.applyEvent({ type: 'merchant.rejected', reason: 'The legal name does not match.' });
  await renderApp({ user: company.owner });

  await screen.findByText((await company.getCompany()).taxIdDisplay);
  expect(screen.getByText('The legal name does not match.')).toBeOnTheScreen();
  await pressButton('Continue');
  expect(await screen.findByLabelText('Trade name')).toHaveDisplayValue('Padaria Aurora');
  await fillField('Legal name', 'Aurora Pães Ltda');
  await pressButton('Continue');
  await screen.findByText('fi•••••@aurora.example');
  await pressButton('Continue');
  await takePhoto();
  await pressButton('Submit registration');

  expect(await screen.findByText(VERIFICATION_BANNER)).toBeOnTheScreen();
  expect((await getServer().provider.getState(company.id)).application).toMatchObject({
    taxId,
    legalName: 'Aurora Pães Ltda',
    pixKey: { type: 'email', value: 'financeiro@aurora.example' },
  });
});

test('a company that was once approved confirms a new PIX key with an e-mail code', async () => {
  const company = await createTestCompany(getServer());
  await company.applyEvent({ type: 'merchant.rejected', reason: 'The document has expired.' });
  await renderApp({ user: company.owner });
  await screen.findByText('The document has expired.');
  await pressButton('Continue');
  await screen.findByLabelText('Trade name');
  await pressButton('Continue');
  await fillField('Correct the PIX key (optional)', 'caixa@aurora.example');
  await pressButton('Continue');
  await takePhoto();

  await pressButton('Submit registration');
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', await getInboxCode(company.owner.email));

  expect(await screen.findByText(VERIFICATION_BANNER)).toBeOnTheScreen();
  expect((await company.getCompany()).settlementPixKeyDisplay).toBe('ca•••••@aurora.example');
});

test('registering another company opens its Home', async () => {
  const { owner } = await createTestCompany(getServer());
  await renderApp({ user: owner, url: 'vintem://companies' });

  await pressButton('Register another company');
  await answerQuestions(generateCnpj(), 'Café do Largo');
  await takePhoto();
  await pressButton('Submit registration');

  await screen.findByText(VERIFICATION_BANNER);
  expect(screen.getByText('Café do Largo')).toBeOnTheScreen();
});

test('declining the only invitation leads to onboarding', async () => {
  const company = await createTestCompany(getServer());
  const user = await createTestUser(getServer());
  await company.owner.call('inviteMember', { email: user.email, role: 'operator', unitIds: company.unitIds });
  await renderApp({ user });

  await pressButton('Decline');
  await pressButton('Decline invitation');

  expect(await screen.findByLabelText('Step 1 of 4')).toBeOnTheScreen();
  expect(await company.list('invitations')).toEqual([]);
});
