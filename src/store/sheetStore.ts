import {create} from 'zustand';

/** The open sheets, bottom first. Screen readers must reach only the top one. */
export const useSheetStore = create<{sheetIds: string[]}>(() => ({
  sheetIds: [],
}));

/** Returns a function that removes the sheet again. */
export function registerSheet(sheetId: string): () => void {
  useSheetStore.setState(({sheetIds}) => ({sheetIds: [...sheetIds, sheetId]}));
  return () =>
    useSheetStore.setState(({sheetIds}) => ({
      sheetIds: sheetIds.filter(id => id !== sheetId),
    }));
}
