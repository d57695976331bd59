import {t} from 'i18next';
import {z} from 'zod';
import {parseCoordinates} from '../domain/coordinates';

export const coordinatesSchema = z.object({
  position: z.string().transform((text, context) => {
    const position = parseCoordinates(text);
    if (!position) {
      context.addIssue(t('mapView.coordinates.invalid'));
    }
    return position ?? z.NEVER;
  }),
});
