export type CheckInParams = {
  CheckIn: {standId?: string} | undefined;
  ActiveCheckIns: undefined;
};

export const CHECK_IN_SCREENS = <></>;
