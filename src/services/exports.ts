import type {Club} from '../domain/records';
import type {FileStore} from '../platform/files';
import {buildAuthorizedRequest, type ApiClient} from './client';
import {ApiError, ConnectionError} from './errors';

const MEDIA_TYPES = {
  'stands.gpx': 'application/gpx+xml',
  'stands.kml': 'application/vnd.google-earth.kml+xml',
  'hunts.csv': 'text/csv',
  'sightings.csv': 'text/csv',
  'harvests.csv': 'text/csv',
  'club.zip': 'application/zip',
};
// A download discards the error's body, so its code is inferred from the status.
const ERROR_CODES_BY_STATUS: Partial<Record<number, string>> = {
  401: 'unauthorized',
  403: 'forbidden',
  503: 'service_unavailable',
};
// Every ASCII character other than a letter or a digit.
const SEPARATOR_PATTERN = /[^a-z0-9\u00a1-\uffff]+/;

type ClubExportName = keyof typeof MEDIA_TYPES;

export interface ExportFile {
  route: string;
  fileName: string;
  mediaType: string;
  /** Absent for a file that covers all of the user's clubs. */
  clubId?: string;
}

export const OWN_RECORDS_EXPORT: ExportFile = {
  route: '/me/exports/records.zip',
  fileName: 'standboard-records.zip',
  mediaType: MEDIA_TYPES['club.zip'],
};

/** `season` is the year in which the season starts. Only the CSV files take it. */
export function buildClubExport(
  club: Pick<Club, 'id' | 'name'>,
  name: ClubExportName,
  season?: number,
): ExportFile {
  const clubWords = club.name.toLowerCase().split(SEPARATOR_PATTERN);
  const query = season ? `?season=${season}` : '';
  return {
    route: `/clubs/${club.id}/exports/${name}${query}`,
    fileName: [...clubWords, season, name].filter(Boolean).join('-'),
    mediaType: MEDIA_TYPES[name],
    clubId: club.id,
  };
}

export async function downloadExport(
  client: ApiClient,
  files: FileStore,
  {route, mediaType}: ExportFile,
  path: string,
): Promise<void> {
  const {isStored, status} = await files.downloadFile({
    ...buildAuthorizedRequest(client, route),
    path,
    mediaTypePrefix: mediaType,
  });
  if (!isStored) {
    const code = ERROR_CODES_BY_STATUS[status];
    const detail = `route=${route} returned status=${status} without mediaType=${mediaType}`;
    throw code
      ? new ApiError(status, code, detail)
      : new ConnectionError(detail);
  }
}
