export const MAX_SIGHTING_ROW_COUNT = 100;
export const MAX_ANIMAL_COUNT = 9999;
export const MAX_HARVEST_COUNT = 20;
export const MAX_PHOTO_COUNT = 10;
export const MAX_PHOTO_BYTE_COUNT = 12 * 1024 * 1024;
