import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface HomeState {
  /** The latest day whose totals came from the server, and so the latest that has a stored copy. */
  lastLiveDate: string | null;
  operatorDeviceIdByUserId: Record<string, string | null>;
  dismissedFirstStepsCompanyIds: string[];
}

export const useHomeStore = create<HomeState>()(
  persist((): HomeState => ({ lastLiveDate: null, operatorDeviceIdByUserId: {}, dismissedFirstStepsCompanyIds: [] }), {
    name: 'home',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function storeLastLiveDate(lastLiveDate: string): void {
  useHomeStore.setState({ lastLiveDate });
}

export function storeOperatorDevice(userId: string, deviceId: string | null): void {
  useHomeStore.setState((state) => ({
    operatorDeviceIdByUserId: { ...state.operatorDeviceIdByUserId, [userId]: deviceId },
  }));
}

export function dismissFirstSteps(companyId: string): void {
  useHomeStore.setState((state) => ({
    dismissedFirstStepsCompanyIds: [...state.dismissedFirstStepsCompanyIds, companyId],
  }));
}
