export type DueGroup = 'undated' | 'overdue' | 'today' | 'upcoming';

export function getDueGroup(dueDate: string | null, today: string): DueGroup {
  if (dueDate === null) return 'undated';
  if (dueDate === today) return 'today';
  return dueDate < today ? 'overdue' : 'upcoming';
}
