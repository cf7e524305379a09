import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTestCompany } from '../support/TestCompany';
import { createTestUser } from '../support/TestUser';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

const { getServer } = setUpAppTests();

const HOME_TEXT = /Today.s sales/;

function listTabNames() {
  return screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
}

test('a link that launches the app opens its screen with Home behind it', async () => {
  const company = await createTestCompany(getServer());
  const { saleId } = await company.sendSale();
  await renderApp({ user: company.owner, url: `vintem://sales/${saleId}` });

  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
});

test('a link to a route that the role lacks opens Home', async () => {
  const company = await createTestCompany(getServer());
  await renderApp({ user: await company.addMember('operator'), url: 'vintem://receivables' });

  expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('a link cannot set a param that its route does not parse', async () => {
  const company = await createTestCompany(getServer());
  await company.sendSale({ grossCents: 4_290 });
  await renderApp({ user: company.owner, url: 'vintem://sales?range=tomorrow' });

  expect(await screen.findByRole('tab', { name: 'Sales' })).toBeSelected();
  expect(await screen.findAllByText(/42,90/)).not.toHaveLength(0);
});

test('a demoted manager gets Alerts in place of the Statement at once', async () => {
  const company = await createTestCompany(getServer());
  const manager = await company.addMember('manager');
  await renderApp({ user: manager });
  await waitFor(() => expect(listTabNames()).toEqual(['Home', 'Sales', 'Charge', 'Statement', 'More']));

  await company.owner.call('updateMember', { userId: manager.id, role: 'operator', unitIds: [company.unitId] });

  await waitFor(() => expect(listTabNames()).toEqual(['Home', 'Sales', 'Charge', 'Alerts', 'More']));
});

test('a removed member is taken to their other company', async () => {
  const company = await createTestCompany(getServer());
  const manager = await company.addMember('manager');
  await createTestCompany(getServer(), { owner: manager, tradeName: 'Café do Bruno' });
  await renderApp({ user: manager });
  await screen.findByText('Padaria Aurora');

  await company.owner.call('removeMember', { userId: manager.id });

  expect(await screen.findByText('Café do Bruno')).toBeOnTheScreen();
  expect(screen.queryByText('Padaria Aurora')).toBeNull();
});

describe('after sign-in', () => {
  test('a user with no company gets Onboarding', async () => {
    await renderApp({ user: await createTestUser(getServer()) });

    expect(await screen.findByText("What is your business's CNPJ or CPF?")).toBeOnTheScreen();
  });

  test('a pending invitation is offered, and accepting it opens Home', async () => {
    const company = await createTestCompany(getServer());
    const user = await createTestUser(getServer());
    await company.owner.call('inviteMember', { email: user.email, role: 'operator', unitIds: [company.unitId] });
    await renderApp({ user });

    await userEvent.press(await screen.findByRole('button', { name: 'Accept invitation' }));

    expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
  });

  test('a pending company gets its review status, and Home on the next launch', async () => {
    const { owner } = await createTestCompany(getServer(), { status: 'pending' });
    const app = await renderApp({ user: owner });
    await screen.findByRole('button', { name: 'Go to Home' });

    await app.restart();

    expect(await screen.findByText(/We are verifying your registration/)).toBeOnTheScreen();
    expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
  });

  test('a rejected company gets Onboarding with the reason', async () => {
    const company = await createTestCompany(getServer(), { status: 'pending' });
    await company.applyEvent({ type: 'merchant.rejected', reason: 'The photo is unreadable' });
    await renderApp({ user: company.owner });

    expect(await screen.findByText("What is your business's CNPJ or CPF?")).toBeOnTheScreen();
    expect(screen.getByText(/The photo is unreadable/)).toBeOnTheScreen();
  });
});
