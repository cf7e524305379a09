import type { shell as ptBR } from '../pt-BR/shell';

export const shell: typeof ptBR = {
  tabs: {
    Home: 'Home',
    Sales: 'Sales',
    ChargeTab: 'Charge',
    Statement: 'Statement',
    AlertsTab: 'Alerts',
    More: 'More',
  },
  unreadAlerts: 'Alerts, {{badge}} unread',
  signOut: 'Sign out',
  sessionEnded: 'Your session has ended',
  staleData: 'We could not update this. Tap to try again.',
  offline: {
    banner: 'No internet',
    updatedToday: 'No internet · last updated at {{time}}',
    updatedEarlier: 'No internet · last updated {{dateTime}}',
    nothingStoredTitle: 'No connection',
    nothingStoredMessage: 'This is not saved on this phone yet. It will appear as soon as you are back online.',
  },
  companyStatus: {
    pending: 'We are verifying your registration. Once it is approved, you can charge and withdraw.',
    rejected: 'Registration not approved',
    rejectedHint: 'Review the details and submit them again.',
    suspended: 'Company suspended: read only',
    suspendedHint: 'Charges, withdrawals and payments are blocked.',
    closed: 'This company has been closed.',
  },
  filters: {
    archivedUnit: 'Archived',
    allDevices: 'All devices',
    allMethods: 'All methods',
  },
  screenError: {
    title: 'This screen did not open',
    message: 'Your data is safe. Try opening it again.',
  },
  code: {
    label: '6-digit code',
    actionTitle: 'Confirm with the code',
    sentTo: 'We sent a 6-digit code to',
    lifetime: '. It is valid for {{minutes}} minutes.',
    resend: 'Resend code',
    resendIn: 'Resend code in {{time}}',
    resent: 'We sent a new code',
  },
  identity: {
    title: 'Confirm it is you',
    confirm: 'Confirm password',
    failed: 'We could not confirm it is you. Try again.',
  },
};
