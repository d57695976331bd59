import Global from 'iconsax-react-nativejs/dist/cjs/Global';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {ListRow} from '../../../components/ListRow';
import {OptionSheet} from '../../../components/OptionSheet';
import {formatTimezone, listTimezoneChoices} from '../../../domain/timezones';

interface TimezoneRowProps {
  timezone: string;
  isSaving?: boolean;
  /** Without it, the row is read-only. */
  onChange?(timezone: string): void;
}

export function TimezoneRow({
  timezone,
  isSaving,
  onChange,
}: TimezoneRowProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'clubSettings'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('timezone')}
        subtitle={isSaving ? t('saving') : formatTimezone(timezone)}
        leading={<Avatar glyph={Global} />}
        onPress={onChange && (() => setIsSheetOpen(true))}
      />
      {isSheetOpen && onChange && (
        <OptionSheet
          title={t('timezone')}
          options={listTimezoneChoices(timezone)}
          selectedValue={timezone}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
