import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'dark' | 'light';

interface AppearanceState {
  appearance: Appearance;
}

export const useAppearanceStore = create<AppearanceState>()(
  persist((): AppearanceState => ({ appearance: 'system' }), {
    name: 'floorcall/appearance',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
