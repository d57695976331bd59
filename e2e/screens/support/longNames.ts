export const LONG_CLUB_NAME =
  'Upper Rappahannock and Thornton Gap Sportsmen’s Association';
export const LONG_DISPLAY_NAME = 'Bartholomew Featherstonehaugh-Villanueva';
export const LONG_STAND_NAME =
  "Granddaddy's Double Ladder Behind the West Cutover Food Plot";
