import type { User } from '@vintem/domain';
import { z } from 'zod';
import { rawPixKeyInputSchema } from '@/lib/pixKeyInput';
import type { Platform } from '@/platform/types';

const idDocumentSchema = z.object({
  uri: z.string(),
  contentType: z.enum(['image/jpeg', 'application/pdf']),
  /** Null for a photo taken in the app. */
  fileName: z.string().nullable(),
});
export type IdDocument = z.output<typeof idDocumentSchema>;

const draftSchema = z.object({
  /** Stored with the answers, so that a retry after a restart registers one company. */
  companyId: z.string(),
  isResubmission: z.boolean(),
  step: z.enum(['taxId', 'names', 'pixKey', 'document']),
  taxId: z.string(),
  legalName: z.string(),
  tradeName: z.string(),
  pixKey: rawPixKeyInputSchema,
  document: idDocumentSchema.nullable(),
});
export type OnboardingDraft = z.output<typeof draftSchema>;

export function isDraftRegistered(draft: OnboardingDraft, user: User): boolean {
  return !draft.isResubmission && user.companyIds.includes(draft.companyId);
}

type DraftPlatform = Pick<Platform, 'secureStorage' | 'files'>;

// Drafts are in secure storage because a tax ID or a PIX key can be a CPF.
function getStorageKey(userId: string): string {
  return `onboardingDrafts/${userId}`;
}

/** Returns the user's drafts, without any document that the operating system has evicted from the cache. */
async function readDrafts({ secureStorage, files }: DraftPlatform, userId: string): Promise<OnboardingDraft[]> {
  const json = await secureStorage.getItem(getStorageKey(userId));
  const drafts = z
    .array(draftSchema)
    .catch([])
    .parse(JSON.parse(json ?? '[]'));

  return Promise.all(
    drafts.map(async (draft) => {
      const isEvicted = draft.document !== null && (await files.getSizeBytes(draft.document.uri)) === null;
      return isEvicted ? { ...draft, document: null } : draft;
    }),
  );
}

export function writeDrafts(
  { secureStorage }: DraftPlatform,
  userId: string,
  drafts: OnboardingDraft[],
): Promise<void> {
  const key = getStorageKey(userId);
  return drafts.length === 0 ? secureStorage.removeItem(key) : secureStorage.setItem(key, JSON.stringify(drafts));
}

/** Deletes the user's drafts that match `shouldDelete`, with their documents, and returns the others. */
export async function deleteDrafts(
  platform: DraftPlatform,
  userId: string,
  shouldDelete: (draft: OnboardingDraft) => boolean = () => true,
): Promise<OnboardingDraft[]> {
  const drafts = await readDrafts(platform, userId);
  const remainingDrafts = drafts.filter((draft) => !shouldDelete(draft));
  if (remainingDrafts.length === drafts.length) return drafts;

  for (const { document } of drafts.filter(shouldDelete)) {
    if (document) await platform.files.deleteFile(document.uri);
  }
  await writeDrafts(platform, userId, remainingDrafts);
  return remainingDrafts;
}
