import { DomainError, getSaoPauloDayStart } from '@vintem/domain';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';
import { buildWithdrawal, finishPayout } from '../payouts/payoutFixtures';
import { clearProject, runCheck } from './monitoringFixtures';

const HOUR_MS = 3_600_000;

const server = await setUpTestServer();
afterEach(() => clearProject(server));

describe('checkPayouts', () => {
  async function addOpenWithdrawal(company: TestCompany): Promise<string> {
    await company.fund(4_000);
    await server.provider.queueBehavior(company.id, 'payout', { payoutStatus: 'processing' });
    const { withdrawalId } = await company.owner.call('requestWithdrawal', buildWithdrawal(company));
    expect(await company.verifyLedger()).toEqual([]);
    return withdrawalId;
  }

  async function countEmailsAfter(durationMs: number): Promise<number> {
    server.clock.advance(durationMs);
    return (await runCheck(server, 'checkPayouts')).emails.length;
  }

  test('logs and e-mails a payout after an hour without a final status', async () => {
    const company = await createTestCompany(server);
    const path = `companies/${company.id}/withdrawals/${await addOpenWithdrawal(company)}`;
    expect(await countEmailsAfter(HOUR_MS - 1)).toBe(0);
    server.clock.advance(1);

    expect(await runCheck(server, 'checkPayouts')).toMatchObject({
      errors: [{ fields: { alarm: 'payoutUnresolved', path } }],
      emails: [{ to: 'operacoes@vintem.example', text: expect.stringContaining(path) }],
    });
  });

  test('reports several payouts in one e-mail, and repeats it once a day', async () => {
    await addOpenWithdrawal(await createTestCompany(server));
    await addOpenWithdrawal(await createTestCompany(server));

    expect(await countEmailsAfter(HOUR_MS)).toBe(1);
    expect(await countEmailsAfter(22 * HOUR_MS)).toBe(0);
    expect(await countEmailsAfter(HOUR_MS)).toBe(1);
  });

  test('reports a further payout without repeating the earlier one', async () => {
    const company = await createTestCompany(server);
    await addOpenWithdrawal(company);
    await countEmailsAfter(HOUR_MS);
    const withdrawalId = await addOpenWithdrawal(company);
    server.clock.advance(HOUR_MS);

    expect((await runCheck(server, 'checkPayouts')).errors).toMatchObject([
      { fields: { path: expect.stringContaining(withdrawalId) } },
    ]);
  });

  test('stops once the payout is paid', async () => {
    const company = await createTestCompany(server);
    const payoutId = await addOpenWithdrawal(company);
    await countEmailsAfter(HOUR_MS);

    await finishPayout(company, { kind: 'withdrawal', payoutId, status: 'paid' });

    expect(await countEmailsAfter(24 * HOUR_MS)).toBe(0);
  });

  test('repeats an e-mail that was not sent', async () => {
    await addOpenWithdrawal(await createTestCompany(server));
    vi.spyOn(server.context.mailer, 'sendEmail').mockRejectedValueOnce(new DomainError('emailNotSent'));

    await expect(countEmailsAfter(HOUR_MS)).rejects.toThrow('emailNotSent');

    expect(await countEmailsAfter(0)).toBe(1);
  });
});

describe('checkSettlements', () => {
  // The check compares the clock with commit times, which the emulator takes from the machine.
  async function addSale(ageMs: number): Promise<TestCompany> {
    server.clock.reset();
    const company = await createTestCompany(server);
    await company.sendSale({ occurredAt: new Date(Date.now() - ageMs).toISOString() });
    expect(await company.verifyLedger()).toEqual([]);
    return company;
  }

  test('logs and e-mails a receivable that is still scheduled 3 hours into its due date', async () => {
    const company = await addSale(0);
    await company.sendSale({ method: 'credit', deviceSerial: (await company.addDevice()).serial });
    const [dueDate = ''] = (await company.list('receivables')).map((receivable) => receivable.dueDate).sort();
    server.clock.set(getSaoPauloDayStart(dueDate));
    server.clock.advance(3 * HOUR_MS - 1);
    expect((await runCheck(server, 'checkSettlements')).emails).toEqual([]);
    server.clock.advance(1);

    expect(await runCheck(server, 'checkSettlements')).toMatchObject({
      errors: [{ fields: { alarm: 'settlementOverdue', path: `companies/${company.id}` } }],
      emails: [{ subject: '[Vintém] Settlement overdue (1)' }],
    });
  });

  test('gives the settlement job time for a sale that was reported late', async () => {
    await addSale(240 * HOUR_MS);

    expect((await runCheck(server, 'checkSettlements')).emails).toEqual([]);
    server.clock.advance(3 * HOUR_MS + 1000);
    expect((await runCheck(server, 'checkSettlements')).emails).toHaveLength(1);
  });

  test('reports nothing once the receivable is settled', async () => {
    await (await addSale(240 * HOUR_MS)).settle();
    server.clock.advance(24 * HOUR_MS);

    expect((await runCheck(server, 'checkSettlements')).emails).toEqual([]);
  });
});
