import { formatCents, paymentMethods, type Sale } from '@vintem/domain';
import { html } from 'hono/html';
import { jobs } from '../../functions/src/jobs';
import type { commands } from './commands';
import type { ConsoleState } from './readConsoleState';

type Html = ReturnType<typeof html>;
type CommandName = keyof typeof commands | 'toggleTraffic';

function renderButton(command: CommandName, label: string, fields: Record<string, string> = {}): Html {
  const inputs = Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return html`<form method="post">${inputs}<button name="command" value="${command}">${label}</button></form>`;
}

function renderSaleActions({ id, status, providerRef, history }: Sale): Html[] {
  const disputeCount = history.filter((change) => change.status === 'chargeback').length;
  const renderChange = (label: string, type: string, disputeNumber: number): Html =>
    renderButton('changeSale', label, { type, providerRef, disputeId: `dispute-${disputeNumber}` });

  if (status === 'pending' || status === 'expired') return [renderButton('payCharge', 'Pay', { saleId: id })];
  if (status === 'chargeback') return [renderChange('Win dispute', 'sale.disputeWon', disputeCount)];
  if (status !== 'approved') return [];
  return [renderChange('Refund', 'sale.refunded', 0), renderChange('Chargeback', 'sale.chargeback', disputeCount + 1)];
}

export function renderConsole(state: ConsoleState, view: { message?: string; isTrafficOn: boolean }): Html {
  const { company } = state;
  const renderRows = (sales: Sale[]): Html[] =>
    sales.map(
      (sale) =>
        html`<div class="row">
          <span>${formatCents(sale.grossCents)} · ${sale.method} · ${sale.status}</span>${renderSaleActions(sale)}
        </div>`,
    );

  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <title>Vintém dev console</title>
      <link rel="stylesheet" href="/console.css" />
      <header class="row">
        <h1>Vintém dev console</h1>
        ${state.companies.map(({ id, tradeName }) => html`<a href="?company=${id}" aria-current="${id === company.id}">${tradeName}</a>`)}
      </header>
      <output>${view.message ?? 'Reload to see what the app has created.'}</output>
      <main>
        <section>
          <h2>Send a sale</h2>
          <form method="post" class="row">
            <label>Amount <input name="amount" value="300,00" size="9" /></label>
            <label
              >Method
              <select name="method">
                ${paymentMethods.map((method) => html`<option>${method}</option>`)}
              </select></label
            >
            <label>Installments <input name="installments" type="number" value="3" min="1" max="12" /></label>
            <label
              >Device
              <select name="deviceSerial">
                ${state.devices.map(({ serial, label, status }) => html`<option value="${serial}">${label} (${status})</option>`)}
                <option value="UNKNOWN-1">Unregistered</option>
              </select></label
            >
            <label
              >Result
              <select name="result">
                <option>approved</option>
                <option>refused</option>
              </select></label
            >
            <button name="command" value="sendSale">Send sale</button>
            <button name="command" value="sendHeartbeat">Send heartbeat</button>
          </form>
          ${renderButton('toggleTraffic', view.isTrafficOn ? 'Stop steady sales' : 'Start steady sales')}
        </section>
        <section>
          <h2>Pending charges</h2>
          ${renderRows(state.pendingCharges)}
        </section>
        <section>
          <h2>Latest sales</h2>
          ${renderRows(state.latestSales)}
        </section>
        <section>
          <h2>Payouts</h2>
          <div class="row">
            <span>The next one:</span>
            ${renderButton('setNextPayout', 'Fails', { behavior: 'fail' })}
            ${renderButton('setNextPayout', 'Stays processing', { behavior: 'process' })}
            ${renderButton('setNextPayout', 'Loses its reply', { behavior: 'loseReply' })}
            ${renderButton('setNextPayout', 'Never arrives', { behavior: 'dropRequest' })}
          </div>
          ${state.latestPayouts.map(
            ({ id, kind, amountCents, status }) =>
              html`<div class="row">
                <span>${formatCents(amountCents)} · ${kind} · ${status}</span>
                ${status !== 'paid' && status !== 'failed' && renderButton('finishPayout', 'Pay', { kind, payoutId: id, status: 'paid' })}
                ${status !== 'failed' && renderButton('finishPayout', status === 'paid' ? 'Return' : 'Fail', { kind, payoutId: id, status: 'failed' })}
              </div>`,
          )}
        </section>
        <section>
          <h2>Company: ${company.status}</h2>
          <div class="row">
            ${renderButton('approveCompany', 'Approve')} ${renderButton('rejectCompany', 'Reject')}
            ${renderButton('suspendCompany', 'Suspend')} ${renderButton('changeFees', 'Change the debit rate')}
          </div>
          <h2>A bill to pay</h2>
          <form method="post" class="row">
            <label>Bill amount <input name="amount" value="150,00" size="9" /></label>
            <label>Due in days <input name="dueInDays" type="number" value="5" min="-90" max="90" /></label>
            <button name="command" value="createBill">Create slip line</button>
          </form>
        </section>
        <section>
          <h2>Run a job now</h2>
          <div class="row">${Object.keys(jobs).map((job) => renderButton('runJob', job, { job }))}</div>
        </section>
      </main>
    </html>`;
}
