/**
 * Hours ahead of UTC, for the names that feeds and guides give their zones.
 * CST and IST are left out, since each stands for several.
 */
export const HOURS_BY_ZONE = {
  ...{ Z: 0, UT: 0, UTC: 0, GMT: 0, WET: 0, WEST: 1, BST: 1 },
  ...{ CET: 1, CEST: 2, EET: 2, EEST: 3, MSK: 3 },
  ...{ JST: 9, AEST: 10, AEDT: 11, NZST: 12, NZDT: 13 },
  ...{ EST: -5, EDT: -4, CDT: -5, MST: -7, MDT: -6, PST: -8, PDT: -7 },
};
