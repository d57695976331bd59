export const LONG_CLUB_NAME =
  'Upper Rappahannock and Thornton Gap Sportsmen’s Association';
export const LONG_DISPLAY_NAME = 'Bartholomew Featherstonehaugh-Villanueva';
