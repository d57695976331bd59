/** Every storage key and file path is scoped here, so that a user or a club can be erased whole. */

const FORMAT_VERSION = 'v1';

export const FILE_AREAS = [
  'tiles',
  'photos',
  'photo-cache',
  'exports',
] as const;

type FileArea = (typeof FILE_AREAS)[number];

export interface ClubScope {
  userId: string;
  clubId: string;
}

export function getDeviceKey(name: string): string {
  return `${FORMAT_VERSION}/device/${name}`;
}

export const THEME_KEY = getDeviceKey('theme');

export function getUserKeyPrefix(userId: string): string {
  return `${FORMAT_VERSION}/users/${userId}/`;
}

export function getSelectionKey(userId: string): string {
  return `${getUserKeyPrefix(userId)}selection`;
}

export function getClubKeyPrefix({userId, clubId}: ClubScope): string {
  return `${getUserKeyPrefix(userId)}clubs/${clubId}/`;
}

export function getUserDirectory(area: FileArea, userId: string): string {
  return `${area}/${userId}`;
}

export function getClubDirectory(
  area: FileArea,
  {userId, clubId}: ClubScope,
): string {
  return `${getUserDirectory(area, userId)}/${clubId}`;
}
