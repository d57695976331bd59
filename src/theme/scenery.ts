/** The colours of the sign-in illustration. The palette supplies its nearest trees and its ground. */

export const DAWN_SCENERY = {
  upperSky: '#3b2a3d',
  lowerSky: '#8a3f4a',
  horizon: '#ff8a3d',
  sun: '#ffdca3',
  star: '#f4f4f5',
  ridge: '#c9603c',
};

export const NIGHT_SCENERY: typeof DAWN_SCENERY = {
  upperSky: '#150505',
  lowerSky: '#330d0b',
  horizon: '#6e1712',
  sun: '#a32b21',
  star: '#e0564b',
  ridge: '#521410',
};
