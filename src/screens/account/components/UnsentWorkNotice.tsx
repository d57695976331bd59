import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import type {UnfinishedWork} from '../../../hooks/useUnfinishedWork';
import {formatUnsentWork} from '../../../i18n/operations';

export function UnsentWorkNotice({work}: {work: UnfinishedWork}): ReactNode {
  const {t} = useTranslation();
  const summary = formatUnsentWork(work);
  return (
    summary !== '' && (
      <Notice
        tone="danger"
        glyph={CloudCross}
        title={t('unsentWork.warning', {club: work.club.name})}
        message={summary}
      />
    )
  );
}
