import Book from 'iconsax-react-nativejs/dist/cjs/Book';
import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import Gallery from 'iconsax-react-nativejs/dist/cjs/Gallery';
import Location from 'iconsax-react-nativejs/dist/cjs/Location';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {StandGlyph} from '../../components/glyphs';
import type {Glyph} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useStandNames} from '../../hooks/useClubRecords';
import {useToday} from '../../hooks/useClubTime';
import {formatRelativeDate, formatSlot} from '../../i18n/dates';
import type {Operation} from '../../services/sync';

const GLYPHS_BY_RECORD_TYPE: Record<string, Glyph> = {
  booking: Calendar,
  checkIn: Location,
  log: Book,
  photo: Gallery,
  stand: StandGlyph,
};

export function OperationRow({
  operation: {type, payload},
}: {
  operation: Operation;
}): ReactNode {
  const {t} = useTranslation();
  const getStandName = useStandNames();
  const today = useToday();
  const [recordType] = type.split('.');

  function describePayload(): string | undefined {
    if (!('standId' in payload)) {
      return 'name' in payload ? payload.name : undefined;
    }
    const when =
      'slot' in payload
        ? formatSlot(payload, today)
        : formatRelativeDate(payload.date, today);
    return `${getStandName(payload.standId)} · ${when}`;
  }

  return (
    <ListRow
      title={t(`operations.${type}`)}
      subtitle={describePayload()}
      leading={<Avatar glyph={GLYPHS_BY_RECORD_TYPE[recordType]} />}
    />
  );
}
