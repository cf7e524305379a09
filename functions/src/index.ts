import { getRequestListener } from '@hono/node-server';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { createCallable } from './callables/createCallable';
import { jobs } from './jobs';
import { createProviderWebhook } from './provider/createProviderWebhook';
import { createContext } from './runtime';

export * from './accounts/functions';
export * from './integrations/functions';
export * from './monitoring/functions';

export const sendCode = createCallable('sendCode', createContext);
export const verifyCode = createCallable('verifyCode', createContext);
export const manageAccount = createCallable('manageAccount', createContext);
// It receives ID documents: the app allows 180 s for the upload, and the provider gets 45 s more. A request holds
// several copies of its 14 MB body, so the default 80 concurrent requests would exhaust the instance's memory.
export const manageCompany = createCallable('manageCompany', createContext, {
  timeoutSeconds: 240,
  memory: '1GiB',
  concurrency: 8,
});
export const manageMember = createCallable('manageMember', createContext);
export const manageDevice = createCallable('manageDevice', createContext);
export const createCharge = createCallable('createCharge', createContext);
export const computeFees = createCallable('computeFees', createContext);
export const requestWithdrawal = createCallable('requestWithdrawal', createContext);
export const payBill = createCallable('payBill', createContext);
export const refundSale = createCallable('refundSale', createContext);
export const reconcileEntries = createCallable('reconcileEntries', createContext);
export const manageApiKey = createCallable('manageApiKey', createContext);
export const manageWebhook = createCallable('manageWebhook', createContext);
export const writeAudit = createCallable('writeAudit', createContext);

export const providerWebhook = onRequest(
  getRequestListener(createProviderWebhook(createContext).fetch, { overrideGlobalObjects: false }),
);

/** Deployed as `job-<name>`. */
export const job = Object.fromEntries(
  Object.entries(jobs).map(([name, { schedule, run }]) => [
    name,
    onSchedule({ schedule, timeZone: 'America/Sao_Paulo', timeoutSeconds: 540 }, () => run(createContext())),
  ]),
);
