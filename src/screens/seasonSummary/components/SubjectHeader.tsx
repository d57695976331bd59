import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {StandGlyph} from '../../../components/glyphs';
import type {SummarySubject} from '../../../domain/seasonSummary';
import {
  useMemberNames,
  useStandNames,
  useStandsById,
} from '../../../hooks/useClubRecords';

/** Names the member or the stand. `children` is a trailing control. */
export function SubjectHeader({
  subject: {standId, userId},
  children,
}: PropsWithChildren<{subject: SummarySubject}>): ReactNode {
  const {t} = useTranslation();
  const stand = useStandsById().get(standId ?? '');
  const getStandName = useStandNames();
  const getMemberName = useMemberNames();
  const name = standId ? getStandName(standId) : getMemberName(userId);
  return (
    <View className="flex-row items-center gap-3">
      <Avatar tone="accent" {...(standId ? {glyph: StandGlyph} : {name})} />
      <View className="flex-1">
        <AppText role="heading" variant="subtitle" numberOfLines={3}>
          {name}
        </AppText>
        {stand && (
          <AppText variant="caption" color="muted">
            {t(
              stand.archived
                ? 'seasonSummary.archived'
                : `standTypes.${stand.type}`,
            )}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
