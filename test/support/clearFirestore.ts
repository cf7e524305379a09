import { getLocalUrl } from '../../dev/stack/settings';

/** The emulator's queries slow down as its data grows. */
export async function clearFirestore(projectId: string): Promise<void> {
  await fetch(`${getLocalUrl('firestore')}/emulator/v1/projects/${projectId}/databases/(default)/documents`, {
    method: 'DELETE',
  });
}
