export type LogParams = {
  LogEditor: {logId?: string; standId?: string} | undefined;
  LogDetail: {logId: string};
};

export const LOG_SCREENS = <></>;
