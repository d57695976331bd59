import {create} from 'zustand';

export const useThemeStore = create(() => ({isNightMode: false}));

export function toggleNightMode(): void {
  useThemeStore.setState(({isNightMode}) => ({isNightMode: !isNightMode}));
}
