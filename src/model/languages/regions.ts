import type { Phrases } from './language';

// English is written in both orders of day and month, so the country has to tell.

export const US_STATES: Phrases = `Alabama, Alaska, Arizona, Arkansas, California, Colorado,
  Connecticut, Delaware, District of Columbia, Florida, Georgia, Hawaii, Idaho, Illinois, Indiana,
  Iowa, Kansas, Kentucky, Louisiana, Maine, Maryland, Massachusetts, Michigan, Minnesota,
  Mississippi, Missouri, Montana, Nebraska, Nevada, New Hampshire, New Jersey, New Mexico, New York,
  North Carolina, North Dakota, Ohio, Oklahoma, Oregon, Pennsylvania, Rhode Island, South Carolina,
  South Dakota, Tennessee, Texas, Utah, Vermont, Virginia, Washington, West Virginia, Wisconsin,
  Wyoming`;

export const US_STATE_CODES: Phrases = `AL, AK, AZ, AR, CA, CO, CT, DE, DC, FL, GA, HI, ID, IL, IN,
  IA, KS, KY, LA, ME, MD, MA, MI, MN, MS, MO, MT, NE, NV, NH, NJ, NM, NY, NC, ND, OH, OK, OR, PA, PR,
  RI, SC, SD, TN, TX, UT, VT, VA, WA, WV, WI, WY`;

export const MONTH_FIRST_PATTERNS: Phrases = 'mm dd yy*, mm dd aa*, month day year, mo day yr';

export const MONTH_FIRST_SIGNS: Phrases =
  'united states, u.s.a, u.s. department, naic, uscis, osha';

export const DAY_FIRST_SIGNS: Phrases = `united kingdom, uk, great britain, british, england, scotland,
  wales, ireland, london, dvla, nhs, plc, gbp, australia*, new south wales, queensland, nsw, qld, abn,
  pty, new zealand, india, inr, pakistan, singapore, malaysia, hong kong, south africa, nigeria,
  kenya, united arab emirates, dubai, european union, eur, vat, postcode`;
