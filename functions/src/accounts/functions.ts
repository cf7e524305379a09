import { onDocumentUpdated } from 'firebase-functions/firestore';
import { createContext } from '../runtime';
import { copyUserName } from './copyUserName';

export const onUserUpdated = onDocumentUpdated(
  { document: 'users/{userId}', retry: true },
  async ({ data, params }) => {
    if (data?.before.get('name') !== data?.after.get('name')) await copyUserName(createContext(), params.userId);
  },
);
