export type InsightParams = {
  SeasonSummary: {standId: string} | {userId: string};
};

export const INSIGHT_SCREENS = <></>;
