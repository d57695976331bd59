import {t} from 'i18next';
import {z} from 'zod';
import {startsInFuture, type ClubTime} from '../domain/huntTimes';
import type {LogDraft} from '../domain/logDrafts';

const MAX_NOTES_LENGTH = 4000;

/** Sightings, harvests and weather are validated by their own forms before they enter a draft. */
export function buildHuntLogSchema(
  getClubTime: () => ClubTime,
): z.ZodType<LogDraft, LogDraft> {
  return z
    .custom<LogDraft>()
    .refine(draft => draft.standId !== '', {
      path: ['standId'],
      error: () => t('logEditor.errors.standRequired'),
    })
    .refine(draft => !startsInFuture(draft, getClubTime()), {
      path: ['startTime'],
      error: () => t('errors.start_in_future'),
    })
    .refine(draft => draft.notes.trim().length <= MAX_NOTES_LENGTH, {
      path: ['notes'],
      error: () => t('common.tooLong', {max: MAX_NOTES_LENGTH}),
    });
}
