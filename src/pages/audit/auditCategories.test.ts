import { auditActions } from '@vintem/domain';
import { expect, test } from 'vitest';

import { auditCategories, listCategoryActions } from './auditCategories';

test('every action is in exactly one category', () => {
  expect(auditCategories.flatMap(listCategoryActions).sort()).toEqual([...auditActions].sort());
});
