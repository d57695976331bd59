export type TransferParams = {
  Import: undefined;
  Export: undefined;
};

export const TRANSFER_SCREENS = <></>;
