import type {SummarySubject} from '../../domain/seasonSummary';
import {SeasonSummaryScreen} from '../../screens/seasonSummary/SeasonSummaryScreen';
import {Stack} from '../stack';

export type InsightParams = {
  /** `season` defaults to the current one. */
  SeasonSummary: SummarySubject & {season?: number};
};

export const INSIGHT_SCREENS = (
  <Stack.Screen name="SeasonSummary" component={SeasonSummaryScreen} />
);
