import { roles, type Member } from '@vintem/domain';

/** Owners, managers and operators, each by name. */
export function sortMembers<Row extends Pick<Member, 'role' | 'name'>>(members: Row[]): Row[] {
  return [...members].sort(
    (first, second) => roles.indexOf(first.role) - roles.indexOf(second.role) || first.name.localeCompare(second.name),
  );
}
