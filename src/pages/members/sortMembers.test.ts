import { expect, test } from 'vitest';

import { sortMembers } from './sortMembers';

test('sorts by role, then by name', () => {
  const members = sortMembers([
    { role: 'operator', name: 'Caio' },
    { role: 'operator', name: 'Bia' },
    { role: 'owner', name: 'Dora' },
  ]);

  expect(members.map((member) => member.name)).toEqual(['Dora', 'Bia', 'Caio']);
});
