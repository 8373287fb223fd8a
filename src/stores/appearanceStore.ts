import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'dark' | 'light';

export const useAppearanceStore = create<{ appearance: Appearance }>()(
  persist(() => ({ appearance: 'system' }), {
    name: 'floorcall/appearance',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
