import {StackActions, useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ChevronRightGlyph} from '../../../components/glyphs';
import {Icon} from '../../../components/Icon';
import {useStandNames, useStandsById} from '../../../hooks/useClubRecords';

interface StandRowProps {
  standId: string;
  season: number;
  /** The values of the bars, for screen readers. */
  description: string;
}

/** A stand's name over its bars. It opens the stand's summary. */
export function StandRow({
  standId,
  season,
  description,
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
      <View className="flex-row items-center gap-2">
        <AppText numberOfLines={1} className="flex-1">
          {label}
        </AppText>
        <Icon glyph={ChevronRightGlyph} color="muted" size={14} />
      </View>
      {children}
    </Pressable>
  );
}
