import type {Coordinates} from '../../domain/records';

export type PropertyParams = {
  StandEditor: {standId?: string} | undefined;
  BoundaryEditor: {ring?: Coordinates[]} | undefined;
  Stands: undefined;
  OfflineMap: undefined;
};

export const PROPERTY_SCREENS = <></>;
