import type { privacy as ptBR } from '../pt-BR/privacy';

export const privacy: typeof ptBR = {
  title: 'Privacy',
  heading: 'Your data, in plain sight',
  summary: 'We keep only what you need to sell and get paid. The app has no ads and no tracking tools.',
  openAccount: 'Open Account and security',
  sections: {
    collected: {
      title: 'What we keep, and why',
      items: [
        {
          label: 'Your account',
          text: 'Name, e-mail, password and language, so that you can sign in and your team knows who did what.',
        },
        {
          label: 'Your company',
          text: 'CNPJ or CPF, legal name, trade name and PIX key, to verify the business and make withdrawals. The ID document goes straight to the payment service, which deletes it after its review.',
        },
        {
          label: 'Sales and payments',
          text: "Amounts, descriptions and the names of those who pay slips or are paid by you. Of a card, only the brand and last 4 digits. A payer's full tax ID and address, only until the slip is issued.",
        },
      ],
    },
    location: {
      title: 'Where it is kept',
      items: [
        { label: 'In São Paulo', text: "Account, company and sales data is kept on Google's servers." },
        {
          label: 'In the United States',
          text: 'The sign-in service, Firebase Authentication, keeps your e-mail, protected password, sign-in times and IP addresses. It receives neither your name nor company data.',
        },
        {
          label: 'On this phone',
          text: 'An encrypted copy of your latest lists, for use without internet. It lasts up to 30 days and is erased when you sign out. An unsent registration stays here too, until you send it or sign out.',
        },
      ],
    },
    recipients: {
      title: 'Who else receives it',
      items: [
        { label: 'Payment service', text: "The company's registration, slip payers and withdrawal destinations." },
        { label: 'E-mail service', text: "Codes and invitations, with their recipients' addresses." },
        {
          label: 'Google',
          text: "Technical server logs, with IP addresses, and usage metrics of the slip scanner. The scanner's images never leave the phone.",
        },
        { label: 'Company integrations', text: 'Sales and payments, if an owner connects another system.' },
      ],
    },
    retention: {
      title: 'For how long',
      items: [
        { label: 'Your account', text: 'Until you delete it. Backups hold the data until they expire.' },
        { label: 'Short-lived data', text: 'Codes, 1 day. Invitations, up to 30 days. Alerts, 180 days.' },
        {
          label: 'Financial records',
          text: 'The law requires us to keep them, even after you delete your account or close the company. Your user name is removed from them; legal names, payers and payees stay.',
        },
      ],
    },
    rights: {
      title: 'Your rights under the LGPD',
      items: [
        {
          label: 'See, correct and delete',
          text: "In Account and security you can get a copy of your data, correct your name and delete your account. A company's only owner first makes someone else an owner or closes it.",
        },
        { label: 'Complain', text: 'You can turn to the ANPD, which oversees data protection in Brazil.' },
      ],
    },
  },
};
