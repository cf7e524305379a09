import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SelectionState {
  companyIdByUserId: Record<string, string>;
  /** Null selects all of the member's units. */
  unitIdByCompanyId: Record<string, string | null>;
}

export const useSelectionStore = create<SelectionState>()(
  persist(() => ({ companyIdByUserId: {}, unitIdByCompanyId: {} }), {
    name: 'selection',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function storeSelectedCompany(userId: string, companyId: string): void {
  useSelectionStore.setState((state) => ({ companyIdByUserId: { ...state.companyIdByUserId, [userId]: companyId } }));
}

export function storeSelectedUnit(companyId: string, unitId: string | null): void {
  useSelectionStore.setState((state) => ({ unitIdByCompanyId: { ...state.unitIdByCompanyId, [companyId]: unitId } }));
}
