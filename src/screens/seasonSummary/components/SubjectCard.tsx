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
import {joinDetails} from '../../../i18n/text';
import {SceneryBanner} from './SceneryBanner';

interface SubjectCardProps {
  subject: SummarySubject;
  /** A control over the banner. */
  action: ReactNode;
}

/** Names the member or the stand, above `children`. */
export function SubjectCard({
  subject: {standId, userId},
  action,
  children,
}: PropsWithChildren<SubjectCardProps>): ReactNode {
  const {t} = useTranslation();
  const stand = useStandsById().get(standId ?? '');
  const getStandName = useStandNames();
  const getMemberName = useMemberNames();
  const name = standId ? getStandName(standId) : getMemberName(userId);
  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      <View className="h-[88px] items-end p-3">
        <SceneryBanner />
        {action}
      </View>
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <Avatar tone="accent" {...(standId ? {glyph: StandGlyph} : {name})} />
          <View className="flex-1">
            <AppText role="heading" variant="subtitle">
              {name}
            </AppText>
            {stand && (
              <AppText variant="caption" color="muted">
                {joinDetails([
                  t(`standTypes.${stand.type}`),
                  stand.archived && t('seasonSummary.archived'),
                ])}
              </AppText>
            )}
          </View>
        </View>
        {children}
      </View>
    </View>
  );
}
