import {StackActions, useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {ChevronRightGlyph} from '../../../components/glyphs';
import {Icon} from '../../../components/Icon';
import {useStandNames, useStandsById} from '../../../hooks/useClubRecords';
import {BarTitle} from './BarTitle';

interface StandRowProps {
  standId: string;
  season: number;
  /** The values of the bars, for screen readers. */
  description: string;
  /** Follows the stand's name. */
  figure?: ReactNode;
}

/** A stand's name over its bars. It opens the stand's summary. */
export function StandRow({
  standId,
  season,
  description,
  figure,
  children,
}: PropsWithChildren<StandRowProps>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'insights'});
  const navigation = useNavigation();
  const name = useStandNames()(standId);
  const isArchived = useStandsById().get(standId)?.archived;
  const label = isArchived ? t('archivedStand', {name}) : name;
  return (
    <Pressable
      role="button"
      aria-label={`${label}. ${description}`}
      onPress={() =>
        navigation.dispatch(
          StackActions.push('SeasonSummary', {standId, season}),
        )
      }
      className="min-h-touch active:opacity-70">
      <BarTitle title={label}>
        {figure}
        <Icon glyph={ChevronRightGlyph} color="muted" size={14} />
      </BarTitle>
      {children}
    </Pressable>
  );
}
