import { type Day, FIRST_DAY, LAST_DAY, weekday } from '@timeline/core/days';
import { overlaps, type Span } from '@timeline/core/spans';
import {
  around,
  type CalendarRule,
  firstAfter,
  fixed,
  fromEaster,
  lastBefore,
  MONDAY,
  SATURDAY,
  SUNDAY,
  TUESDAY,
  WEDNESDAY,
} from './calendar-rules';

/** One year's edition of a festival. */
export interface Edition extends Span {
  id: string;
  name: string;
  placeId: string;
}

/** It runs on to 3 October, a public holiday, when the first Sunday comes sooner. */
function oktoberfest(year: number): Span {
  const firstSunday = firstAfter(`${year}-09-30`, SUNDAY);
  const holiday = `${year}-10-03`;
  return {
    startDate: firstAfter(`${year}-09-15`, SATURDAY),
    endDate: firstSunday > holiday ? firstSunday : holiday,
  };
}

const kingsDay: CalendarRule = (year) =>
  around(`${year}-04-27`, weekday(`${year}-04-27`) === SUNDAY ? -1 : 0);

// Marks and plans refer to `<key>-<year>`, so a key must never change. Only rules that hold every year belong here.
const FESTIVALS: Record<string, [name: string, placeId: string, rule: CalendarRule]> = {
  'up-helly-aa': ['Up Helly Aa', '2644605', (year) => around(lastBefore(`${year}-02-01`, TUESDAY))],
  'cologne-carnival': ['Cologne Carnival', '2886242', fromEaster(-52, -46)],
  'rio-carnival': ['Rio Carnival', '3451190', fromEaster(-51, -46)],
  'mardi-gras': ['Mardi Gras', '4335045', fromEaster(-47)],
  'basler-fasnacht': ['Basler Fasnacht', '2661604', fromEaster(-41, -39)],
  fallas: ['Las Fallas', '2509954', fixed('03-15', '03-19')],
  'st-patricks-day': ['St Patrick’s Day', '2964574', fixed('03-17')],
  'semana-santa': ['Semana Santa', '2510911', fromEaster(-7, 0)],
  songkran: ['Songkran', '1609350', fixed('04-13', '04-15')],
  'kings-day': ['King’s Day', '2759794', kingsDay],
  'santo-antonio': ['Festas de Santo António', '2267057', fixed('06-12', '06-13')],
  'fete-de-la-musique': ['Fête de la Musique', '2988507', fixed('06-21')],
  'sao-joao': ['Festa de São João', '2735943', fixed('06-23', '06-24')],
  'inti-raymi': ['Inti Raymi', '3941584', fixed('06-24')],
  'gion-matsuri': ['Gion Matsuri', '1857910', fixed('07-01', '07-31')],
  'palio-july': ['Palio di Siena, July race', '3166548', fixed('07-02')],
  'san-fermin': ['San Fermín', '3114472', fixed('07-06', '07-14')],
  naadam: ['Naadam', '2028462', fixed('07-11', '07-13')],
  nebuta: ['Nebuta Matsuri', '2130658', fixed('08-02', '08-07')],
  'palio-august': ['Palio di Siena, August race', '3166548', fixed('08-16')],
  'notting-hill': [
    'Notting Hill Carnival',
    '2643743',
    (year) => around(lastBefore(`${year}-09-01`, MONDAY), -2, 0),
  ],
  tomatina: ['La Tomatina', '2520726', (year) => around(lastBefore(`${year}-09-01`, WEDNESDAY))],
  oktoberfest: ['Oktoberfest', '2867714', oktoberfest],
  'dia-de-muertos': ['Día de Muertos', '3522507', fixed('10-31', '11-02')],
  hogmanay: ['Hogmanay', '2650225', fixed('12-31')],
};

const yearOf = (day: Day): number => Number(day.slice(0, 4));

export const bundledIn = (year: number): Edition[] =>
  Object.entries(FESTIVALS).map(([key, [name, placeId, rule]]) => ({
    id: `${key}-${year}`,
    name,
    placeId,
    ...rule(year),
  }));

export function bundledDuring(days: Span): Edition[] {
  const editions: Edition[] = [];
  for (let year = yearOf(days.startDate); year <= yearOf(days.endDate); year++)
    editions.push(...bundledIn(year));
  return editions.filter((edition) => overlaps(edition, days));
}

export function isBundled(id: string): boolean {
  const year = Number(id.slice(-4));
  return (
    Number.isInteger(year) &&
    year >= yearOf(FIRST_DAY) &&
    year <= yearOf(LAST_DAY) &&
    bundledIn(year).some((edition) => edition.id === id)
  );
}
