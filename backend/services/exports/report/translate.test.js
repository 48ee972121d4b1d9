import en from '../../../data/report/en.json';
import es from '../../../data/report/es.json';
import it from '../../../data/report/it.json';

/** The same tree of keys, with each message replaced by the placeholders that it holds. */
const outlineOf = (messages) =>
  JSON.parse(JSON.stringify(messages), (_, value) =>
    typeof value === 'string' ? (value.match(/\{\{\w+\}\}/g) ?? []).sort() : value,
  );

test.each([
  ['Italian', it],
  ['Spanish', es],
])('the report in %s has every message and placeholder of the English', (_, messages) => {
  expect(outlineOf(messages)).toEqual(outlineOf(en));
});
