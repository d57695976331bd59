import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {isInsideRing} from '../../../domain/geometry';
import type {Coordinates} from '../../../domain/records';
import {useClubRecords} from '../../../hooks/useClubRecords';

export function OutsideBoundaryNotice({
  position,
}: {
  position: Coordinates;
}): ReactNode {
  const {t} = useTranslation();
  const boundary = useClubRecords('boundary');
  return (
    boundary &&
    !isInsideRing(position, boundary.ring) && (
      <Notice glyph={Danger} message={t('standEditor.outsideBoundary')} />
    )
  );
}
