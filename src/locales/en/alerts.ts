import type { alerts as ptBR } from '../pt-BR/alerts';

export const alerts: typeof ptBR = {
  title: 'Alerts',
  filters: { all: 'All', unread: 'Unread' },
  markRead: 'Mark as read: {{title}}',
  unread: 'Unread',
  markAllRead: 'Mark all read',
  allMarkedRead: 'Alerts marked as read',
  empty: {
    title: 'No alerts',
    message: 'We tell you here when something needs you, such as a refused sale or an offline device.',
    action: 'See sales',
  },
  noUnread: { title: 'All caught up', message: 'You have read all your alerts.', action: 'See all' },
  kinds: {
    saleRefused: { title: 'Sale of {{amount}} refused' },
    saleRefunded: { title: 'Sale of {{amount}} refunded', message: 'The amount was returned to the customer.' },
    chargeback: {
      title: 'Chargeback on a sale of {{amount}}',
      message: 'The customer disputed it with their bank. The amount is withheld until the decision.',
    },
    disputeWon: {
      title: 'Dispute of {{amount}} won',
      message: 'The sale stands again and the amount is yours.',
    },
    refundFailed: {
      title: 'Refund of {{amount}} failed',
      message: 'The customer did not get the money back. Check the sale.',
    },
    deviceOffline: { title: '{{device}} went offline', message: 'Check that the device is on and connected.' },
    feeChanged: {
      title_one: 'One fee changed',
      title_other: '{{count}} fees changed',
      change: '{{method}}: from {{previous}} to {{current}}',
      addition: '{{method}}: now {{current}}',
      more: '{{changes}} and {{remainingCount}} more',
    },
    withdrawalFailed: {
      title: 'Withdrawal of {{amount}} failed',
      message: '{{reason}}. The amount is back in your balance.',
    },
    newPixKeyUsed: {
      title: 'Withdrawal of {{amount}} to a new key',
      message: 'First withdrawal to {{pixKey}}. Check that you recognize it.',
    },
    billFailed: {
      title: 'Payment of {{amount}} failed',
      message: '{{payee}}: the bill was not paid. The amount is back in your balance.',
    },
    newPayeePaid: {
      title: 'Bill of {{amount}} to a new payee',
      message: 'First payment to {{payee}}. Check that you recognize it.',
    },
    billDue: {
      title: '{{payee}} is due {{day}}',
      pastTitle: '{{payee}} was due {{day}}',
      message: 'Saved bill of {{amount}}.',
      messageWithoutAmount: 'Saved bill, with the amount to be entered.',
    },
    pixKeyChanged: {
      title: "The company's PIX key changed",
      message: 'The new key is {{pixKey}}. Check that you recognize it.',
    },
    ownerGranted: { title: 'Owner access granted', message: 'Granted to {{email}}. Check that you recognize it.' },
  },
  feeChange: {
    title: 'Fee change',
    message: 'It applies to sales since {{dateTime}}. Earlier ones keep the old fee.',
    previous: 'Before: {{rate}}',
    directions: { increased: 'Higher', decreased: 'Lower', changed: 'Changed', added: 'New' },
    seeFees: 'See all fees',
  },
};
