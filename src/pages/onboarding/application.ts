import { nameSchema, taxIdSchema, type Company } from '@vintem/domain';
import { z } from 'zod';
import { EMPTY_PIX_KEY_INPUT, pixKeyInputSchema, rawPixKeyInputSchema } from '@/lib/pixKeyInput';
import type { OnboardingDraft } from '@/services/onboarding';

export type OnboardingStep = OnboardingDraft['step'];

export const ONBOARDING_STEPS: OnboardingStep[] = ['taxId', 'names', 'pixKey', 'document'];

const applicationSchema = z.object({
  taxId: taxIdSchema,
  legalName: nameSchema,
  tradeName: nameSchema,
  pixKey: pixKeyInputSchema,
});

/** The app has only display forms of the earlier tax ID and PIX key, so a blank one outputs null, which keeps it. */
const resubmissionSchema = applicationSchema.extend({
  taxId: z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(taxIdSchema.nullable()),
  pixKey: rawPixKeyInputSchema
    .transform((input) => (input.text.trim() === '' ? null : input))
    .pipe(pixKeyInputSchema.nullable()),
});

type ApplicationShape = {
  [Name in keyof typeof resubmissionSchema.shape]: z.ZodType<
    z.output<typeof resubmissionSchema>[Name],
    OnboardingDraft[Name]
  >;
};

export function getApplicationSchema({ isResubmission }: OnboardingDraft): z.ZodObject<ApplicationShape> {
  return isResubmission ? resubmissionSchema : applicationSchema;
}

export function buildEmptyDraft(companyId: string): OnboardingDraft {
  return {
    companyId,
    isResubmission: false,
    step: 'taxId',
    taxId: '',
    legalName: '',
    tradeName: '',
    pixKey: EMPTY_PIX_KEY_INPUT,
    document: null,
  };
}

export function buildResubmissionDraft(company: Pick<Company, 'id' | 'legalName' | 'tradeName'>): OnboardingDraft {
  const { id, legalName, tradeName } = company;
  return { ...buildEmptyDraft(id), isResubmission: true, legalName, tradeName };
}
