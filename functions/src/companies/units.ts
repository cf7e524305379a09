import { DomainError, type Unit } from '@vintem/domain';
import type { ActorContext } from '../core/context';
import { getCollection, readAll, requireData } from '../core/references';

/** Oldest first, archived units included. */
export async function listUnits(context: ActorContext): Promise<Unit[]> {
  const units = await getCollection(context, context.company.id, 'units').orderBy('createdAt').get();
  return units.docs.map((snapshot) => snapshot.data());
}

/** Names are compared without case and repeated spaces. */
export function assertUnitNameAvailable(units: Unit[], name: string): void {
  const duplicate = units.find((unit) => normalizeName(unit.name) === normalizeName(name));
  if (!duplicate) return;
  throw new DomainError('unitNameInUse', { message: `name is already used by unit ${duplicate.id}`, param: 'name' });
}

/** Throws `notFound` for a unit that the company lacks, and `unitArchived`, naming `param`, for an archived one. */
export async function assertUnitsOpen(context: ActorContext, unitIds: string[], param: string): Promise<void> {
  const units = getCollection(context, context.company.id, 'units');
  const references = unitIds.map((unitId) => units.doc(unitId));
  const archivedUnit = (await readAll(context, references)).map(requireData).find((unit) => unit.isArchived);
  if (archivedUnit) throw new DomainError('unitArchived', { message: `Unit ${archivedUnit.id} is archived`, param });
}

function normalizeName(name: string): string {
  return name.normalize().toLowerCase().replace(/\s+/g, ' ');
}
