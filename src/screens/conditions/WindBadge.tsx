import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import type {Tone} from '../../components/tones';
import type {Stand} from '../../domain/records';
import type {DateSlot} from '../../domain/slots';
import {rateWind, type WindRating} from '../../domain/wind';
import {useWindFromDeg} from '../../hooks/useForecast';

const TONES_BY_RATING: Record<WindRating, Tone> = {
  good: 'free',
  marginal: 'warning',
  poor: 'danger',
};

interface WindBadgeProps {
  stand: Stand;
  dateSlot: DateSlot;
}

export function WindRatingBadge({rating}: {rating: WindRating}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'conditions.ratings'});
  return <Badge label={t(rating)} tone={TONES_BY_RATING[rating]} />;
}

export function WindBadge({stand, dateSlot}: WindBadgeProps): ReactNode {
  const windFromDeg = useWindFromDeg(dateSlot);
  const rating = rateWind(stand.preferredWindSectors, windFromDeg);
  return rating && <WindRatingBadge rating={rating} />;
}
