import {useNavigation} from '@react-navigation/native';
import People from 'iconsax-react-nativejs/dist/cjs/People';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {ListCard} from '../../../components/Card';
import {StandGlyph} from '../../../components/glyphs';
import {ListRow} from '../../../components/ListRow';
import {OptionSheet, type Option} from '../../../components/OptionSheet';
import {SectionHeader} from '../../../components/SectionHeader';
import {groupBy} from '../../../domain/collections';
import {isActiveMember} from '../../../domain/members';
import type {HuntLog} from '../../../domain/records';
import type {SummarySubject} from '../../../domain/seasonSummary';
import {sortStandsByName} from '../../../domain/stands';
import {useCurrentUser} from '../../../hooks/contexts';
import {useClubRecords, useMemberNames} from '../../../hooks/useClubRecords';
import {formatHuntCount} from '../../../i18n/huntCounts';

interface SummaryLinksProps {
  season: number;
  seasonLogs: HuntLog[];
}

export function SummaryLinks({
  season,
  seasonLogs,
}: SummaryLinksProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'insights'});
  const navigation = useNavigation();
  const [openPicker, setOpenPicker] = useState<'member' | 'stand'>();
  const userId = useCurrentUser().id;
  const members = useClubRecords('members');
  const stands = useClubRecords('stands');
  const getMemberName = useMemberNames();

  function openSummary(subject: SummarySubject): void {
    navigation.navigate('SeasonSummary', {...subject, season});
  }

  function listOptions(): Option<SummarySubject>[] {
    const logsBySubjectId = groupBy(seasonLogs, log =>
      openPicker === 'stand' ? log.standId : log.userId,
    );
    const describeHunts = (subjectId: string): string =>
      formatHuntCount(logsBySubjectId.get(subjectId)?.length ?? 0);
    if (openPicker === 'stand') {
      return sortStandsByName(stands).map(({id, name, archived}) => ({
        value: {standId: id},
        label: archived ? t('archivedStand', {name}) : name,
        description: describeHunts(id),
      }));
    }
    return members
      .filter(isActiveMember)
      .map(member => ({
        value: {userId: member.userId},
        label: getMemberName(member.userId),
        description: describeHunts(member.userId),
      }))
      .sort((first, second) => first.label.localeCompare(second.label));
  }

  return (
    <>
      <SectionHeader title={t('summaries.title')} />
      <ListCard>
        <ListRow
          leading={<Avatar name={getMemberName(userId)} />}
          title={t('summaries.own')}
          onPress={() => openSummary({userId})}
        />
        <ListRow
          leading={<Avatar glyph={People} />}
          title={t('summaries.member')}
          onPress={() => setOpenPicker('member')}
        />
        <ListRow
          leading={<Avatar glyph={StandGlyph} />}
          title={t('summaries.stand')}
          onPress={() => setOpenPicker('stand')}
        />
      </ListCard>
      {openPicker && (
        <OptionSheet
          title={t(`summaries.${openPicker}`)}
          options={listOptions()}
          onSelect={openSummary}
          onClose={() => setOpenPicker(undefined)}
        />
      )}
    </>
  );
}
