import type { companiesErrors as ptBR } from '@/locales/pt-BR/errors/companies';

export const companiesErrors: typeof ptBR = {
  taxIdInUse: 'Another company already has this CNPJ or CPF. Check the number, or ask its owner for an invitation.',
  documentTooLarge: 'The file is over 10 MB. Choose a smaller one, or take a photo of the document.',
  unsupportedDocument: 'We could not read this file. Send a photo (JPEG, PNG or HEIC) or a PDF.',
  companyAlreadySubmitted: 'This company has already been submitted. Follow its status on Home.',
  unitNameInUse: 'An active or archived unit already has this name. Choose another.',
  unitLimitReached: 'The company has reached the limit of 100 units. Restore and rename an archived unit.',
  unitArchived: 'This unit is archived. Choose another, or ask an owner to restore it.',
  unitHasDevices: 'This unit still has devices in use. Move them to another unit or block them first.',
  lastUnit: 'The company needs at least one active unit. Add another before archiving this one.',
  unitsRequired: 'Choose at least one unit.',
  tooManyUnits: 'Choose at most 30 units.',
  alreadyMember: 'This person is already on the team. To change their access, tap their name in the list.',
  invitationExpired: "This invitation is no longer valid. Ask the company's owner for a new one.",
  invitationLimitReached: "You have reached today's limit for sending invitations. Try again tomorrow.",
  lastOwner: 'The company needs at least one owner. Make someone else an owner first.',
  invalidSerial: "Check the serial number on the device's label: 4 to 40 letters, digits or hyphens.",
  serialInUse: 'This device is already registered to the company. Check the serial number.',
};
