import { dayOf } from '@leafwall/core/time/days.js';
import { sortedByName } from '../../utils/ordering';
import { needText } from './needText';
import { windowCautions, windowSpan } from './windowText';

function windowLines(offer, wording) {
  const { t } = wording;
  if (!offer.window) return [t(`today.window.none.${offer.none}`)];
  const { day, hours } = windowSpan(offer.window, wording);
  return [`${t('today.window.best')}: ${day}, ${hours}`, ...windowCautions(offer, wording)];
}

function paragraphOf({ need, rows }, offer, wording) {
  const { title, lines } = needText(need, wording);
  const names = sortedByName(rows.map(({ plot }) => plot)).map(({ name }) => name);
  return [title, names.join(', '), ...lines, ...(offer ? windowLines(offer, wording) : [])];
}

export const oldestForecast = (cards) =>
  cards
    .flatMap(({ rows }) => rows.map(({ risk }) => risk).filter(Boolean))
    .reduce((oldest, risk) => (oldest?.fetchedAt <= risk.fetchedAt ? oldest : risk), null);

function originLines({ fetchedAt, sample, credit }, { t, format, timeZone }) {
  return [
    t('today.share.forecastOf', { when: format.dateTime(fetchedAt, timeZone, 'short') }),
    sample ? t('weather.sample') : t('weather.credit', { provider: credit.name }),
  ];
}

/** One workspace's cards as plain text. `offerFor(card)` gives a card's window, if it has one. */
export function adviceMessage(cards, offerFor, { t, format, now }) {
  const wordingFor = ({ rows }) => ({ t, format, now, timeZone: rows[0].plot.timeZone });
  const wording = wordingFor(cards[0]);
  const today = format.day(dayOf(now, wording.timeZone), 'withWeekday');
  const forecast = oldestForecast(cards);
  return [
    [`${cards[0].workspace.name} · ${today}`],
    ...cards.map((card) => paragraphOf(card, offerFor(card), wordingFor(card))),
    [t('weather.labelPrevails'), ...(forecast ? originLines(forecast, wording) : [])],
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
