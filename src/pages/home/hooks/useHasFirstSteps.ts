import { useCompany } from '@/hooks/useCompany';
import { useHomeStore } from '@/store/home';

/** True for an owner until the company is approved and every step is done or the checklist is dismissed. */
export function useHasFirstSteps(): boolean {
  const { company, can } = useCompany();
  const isDismissed = useHomeStore((state) => state.dismissedFirstStepsCompanyIds.includes(company.id));

  if (!can('manageCompany')) return false;
  if (company.status === 'active') return !isDismissed && Object.values(company.firstSteps).includes(false);
  return company.status === 'pending' || company.status === 'rejected';
}
