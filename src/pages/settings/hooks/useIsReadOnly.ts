import { useCompany } from '@/hooks/useCompany';

/** A pending or rejected company moves no money, but its settings can still change. */
export function useIsReadOnly(): boolean {
  const { status } = useCompany().company;
  return status === 'suspended' || status === 'closed';
}
