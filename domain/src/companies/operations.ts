import { z } from 'zod';
import { emailCodeSchema, emailSchema, idSchema, nameSchema, pixKeySchema, taxIdSchema, userIdSchema } from '../fields';
import type { OperationDefinition } from '../operationDefinition';
import { roles } from '../permissions';
import { clientAuditActions } from './audit';

/** Firestore allows 30 disjunctions in a query, and a member's queries name each of their units. */
export const MAX_UNITS_PER_MEMBER = 30;
export const MAX_UNITS_PER_COMPANY = 100;
export const INVITATION_LIFETIME_DAYS = 7;
export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;
export const documentContentTypes = ['image/jpeg', 'image/png', 'image/heic', 'application/pdf'] as const;

/** Ignores case, spaces and the "S/N:" that precedes the serial on a device's label. */
export const serialSchema = z
  .string()
  .overwrite((input) =>
    input
      .replace(/\s/g, '')
      .toUpperCase()
      .replace(/^S\/N:?/, ''),
  )
  .min(1, 'required')
  .regex(/^[A-Z0-9-]{4,40}$/, 'invalidSerial');

const memberAccessShape = {
  role: z.enum(roles),
  unitIds: z.array(idSchema).max(MAX_UNITS_PER_MEMBER, 'tooManyUnits'),
  /** Required when `role` grants ownership. */
  actionCode: emailCodeSchema.nullish(),
};

function hasRequiredUnits(access: { role: string; unitIds: string[] }): boolean {
  return access.role === 'owner' || access.unitIds.length > 0;
}
const UNITS_REQUIRED = { error: 'unitsRequired', path: ['unitIds'] };

const invitationOfferSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  tradeName: z.string(),
  role: z.enum(roles),
  unitNames: z.array(z.string()),
});
export type InvitationOffer = z.output<typeof invitationOfferSchema>;

const invitationReferenceSchema = z.object({ companyId: idSchema, invitationId: idSchema });

export const companyOperations = {
  submitCompany: {
    callable: 'manageCompany',
    access: 'user',
    request: z.object({
      /** Chosen by the app, so that a retry registers one company; a rejected company's ID resubmits it. */
      companyId: idSchema,
      /** On resubmission, null keeps the earlier answer. The same holds for `pixKey`. */
      taxId: taxIdSchema.nullable(),
      legalName: nameSchema,
      tradeName: nameSchema,
      pixKey: pixKeySchema.nullable(),
      /** Required when `pixKey` replaces the key of a company that was once approved. */
      actionCode: emailCodeSchema.nullish(),
      document: z.object({
        contentType: z.enum(documentContentTypes, 'unsupportedDocument'),
        base64: z
          .string()
          .min(1, 'required')
          .max(Math.ceil(MAX_DOCUMENT_BYTES / 3) * 4, 'documentTooLarge'),
      }),
    }),
    response: z.null(),
  },
  renameCompany: {
    callable: 'manageCompany',
    access: 'manageCompany',
    request: z.object({ tradeName: nameSchema }),
    response: z.null(),
  },
  changeSettlementPixKey: {
    callable: 'manageCompany',
    access: 'manageCompany',
    request: z.object({ pixKey: pixKeySchema, actionCode: emailCodeSchema.nullish() }),
    response: z.null(),
  },
  addUnit: {
    callable: 'manageCompany',
    access: 'manageCompany',
    request: z.object({ name: nameSchema }),
    response: z.object({ unitId: z.string() }),
  },
  renameUnit: {
    callable: 'manageCompany',
    access: 'manageCompany',
    request: z.object({ unitId: idSchema, name: nameSchema }),
    response: z.null(),
  },
  setUnitArchived: {
    callable: 'manageCompany',
    access: 'manageCompany',
    request: z.object({ unitId: idSchema, isArchived: z.boolean() }),
    response: z.null(),
  },
  inviteMember: {
    callable: 'manageMember',
    access: 'manageMembers',
    request: z.object({ email: emailSchema, ...memberAccessShape }).refine(hasRequiredUnits, UNITS_REQUIRED),
    response: z.object({ invitationId: z.string() }),
  },
  resendInvitation: {
    callable: 'manageMember',
    access: 'manageMembers',
    request: z.object({ invitationId: idSchema }),
    response: z.null(),
  },
  revokeInvitation: {
    callable: 'manageMember',
    access: 'manageMembers',
    request: z.object({ invitationId: idSchema }),
    response: z.null(),
  },
  listInvitations: {
    callable: 'manageMember',
    access: 'user',
    request: z.object({}),
    response: z.array(invitationOfferSchema),
  },
  acceptInvitation: {
    callable: 'manageMember',
    access: 'user',
    request: invitationReferenceSchema,
    response: z.null(),
  },
  declineInvitation: {
    callable: 'manageMember',
    access: 'user',
    request: invitationReferenceSchema,
    response: z.null(),
  },
  updateMember: {
    callable: 'manageMember',
    access: 'manageMembers',
    request: z.object({ userId: userIdSchema, ...memberAccessShape }).refine(hasRequiredUnits, UNITS_REQUIRED),
    response: z.null(),
  },
  removeMember: {
    callable: 'manageMember',
    access: 'manageMembers',
    request: z.object({ userId: userIdSchema }),
    response: z.null(),
  },
  addDevice: {
    callable: 'manageDevice',
    access: 'manageDevices',
    request: z.object({ serial: serialSchema, label: nameSchema, unitId: idSchema }),
    response: z.object({ deviceId: z.string() }),
  },
  updateDevice: {
    callable: 'manageDevice',
    access: 'manageDevices',
    request: z.object({ deviceId: idSchema, label: nameSchema, unitId: idSchema }),
    response: z.null(),
  },
  setDeviceBlocked: {
    callable: 'manageDevice',
    access: 'manageDevices',
    request: z.object({ deviceId: idSchema, isBlocked: z.boolean() }),
    response: z.null(),
  },
  writeAudit: {
    callable: 'writeAudit',
    access: 'viewSales',
    /** `target`: a sale or payout ID, the closing's date, or the export's kind (`statement`, `sales`, ...). */
    request: z.object({ action: z.enum(clientAuditActions), target: z.string().regex(/^[A-Za-z\d-]{1,64}$/) }),
    response: z.null(),
  },
} satisfies Record<string, OperationDefinition>;
