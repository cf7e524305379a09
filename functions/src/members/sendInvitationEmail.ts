import { INVITATION_LIFETIME_DAYS, type Invitation, type Language, type Role } from '@vintem/domain';
import type { MemberContext } from '../core/context';
import { sendBrandedEmail } from '../email/sendBrandedEmail';

interface InvitationDetails {
  senderName: string;
  tradeName: string;
  email: string;
  role: Role;
}

interface InvitationText {
  subject: string;
  heading: string;
  paragraphs: string[];
  footnote: string;
}

const PORTUGUESE_ROLE_NAMES: Record<Role, string> = { owner: 'proprietário', manager: 'gerente', operator: 'operador' };
const ENGLISH_ROLE_NAMES: Record<Role, string> = { owner: 'an owner', manager: 'a manager', operator: 'an operator' };

const TEXT_BUILDER_BY_LANGUAGE: Record<Language, (details: InvitationDetails) => InvitationText> = {
  'pt-BR': ({ senderName, tradeName, email, role }) => ({
    subject: `Convite para a equipe de ${tradeName} no Vintém`,
    heading: 'Você recebeu um convite',
    paragraphs: [
      `${senderName} convidou você para a equipe de ${tradeName}, como ${PORTUGUESE_ROLE_NAMES[role]}.`,
      `Abra o app Vintém e entre, ou crie sua conta, com o e-mail ${email}. O convite aparece logo em seguida.`,
    ],
    footnote: `O convite vale por ${INVITATION_LIFETIME_DAYS} dias. Se você não conhece essa empresa, ignore este e-mail.`,
  }),
  en: ({ senderName, tradeName, email, role }) => ({
    subject: `Invitation to join ${tradeName} on Vintém`,
    heading: 'You have an invitation',
    paragraphs: [
      `${senderName} invited you to join ${tradeName} as ${ENGLISH_ROLE_NAMES[role]}.`,
      `Open the Vintém app and sign in, or create your account, with ${email}. The invitation appears right after.`,
    ],
    footnote: `The invitation lasts ${INVITATION_LIFETIME_DAYS} days. If you do not know this company, ignore this e-mail.`,
  }),
};

/** Written in the sender's language, since the recipient may have no account yet. */
export async function sendInvitationEmail(context: MemberContext, { email, role }: Invitation): Promise<void> {
  const { language, name: senderName } = context.user;
  const text = TEXT_BUILDER_BY_LANGUAGE[language]({ senderName, tradeName: context.company.tradeName, email, role });
  await sendBrandedEmail(context, { to: email, language, ...text });
}
