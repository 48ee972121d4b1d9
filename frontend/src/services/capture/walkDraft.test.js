import { placeOfWalk, startWalk, withFilm, withPhoto } from './walkDraft';

const UPRIGHT = { width: 1200, height: 1600, focal35mm: 26, filmed: false };

const at = (time, place) => ({ now: `2027-06-01T${time}.000Z`, place });
const gps = (lng, locationAccuracyM) => ({
  location: { type: 'Point', coordinates: [lng, 43] },
  locationSource: 'gps',
  locationAccuracyM,
});
const CENTRE = { ...gps(11, null), locationSource: 'centroid' };

const walkAt = (...moments) =>
  moments.reduce(
    (walk, moment) => withPhoto(walk, UPRIGHT, moment),
    startWalk({ scanId: 'scan', ...moments[0] }),
  );

test('a walk is dated by its first photo', () => {
  const walk = walkAt(at('08:00:00', CENTRE), at('08:00:05', CENTRE));
  expect(walk.capturedAt).toBe('2027-06-01T08:00:00.000Z');
});

test('a walk carries the focal length of its photos', () => {
  expect(walkAt(at('08:00:00', CENTRE)).focal35mm).toBe(26);
});

test('a photo taken with the phone turned is refused', () => {
  const walk = walkAt(at('08:00:00', CENTRE));
  const sideways = { width: 1600, height: 1200 };
  expect(() => withPhoto(walk, sideways, at('08:00:01', CENTRE))).toThrow('scans.phoneTurned');
});

test('a walk keeps the most accurate fix that it had', () => {
  const walk = walkAt(
    at('08:00:00', CENTRE),
    at('08:00:01', gps(11.1, 20)),
    at('08:00:02', gps(11.2, 4)),
    at('08:00:03', gps(11.3, 9)),
  );
  expect(walk.place).toEqual(gps(11.2, 4));
});

test('a walk finished far away keeps the position where it was taken', () => {
  const walk = walkAt(at('08:00:00', gps(11.1, 20)));
  expect(placeOfWalk(walk, at('09:00:00', gps(12, 3)))).toEqual(gps(11.1, 20));
});

test('a first fix that comes just after the last photo is used', () => {
  const walk = walkAt(at('08:00:00', CENTRE));
  expect(placeOfWalk(walk, at('08:00:20', gps(11.1, 5)))).toEqual(gps(11.1, 5));
});

test('a first fix that comes long after the walk leaves the flagged centre', () => {
  const walk = walkAt(at('08:00:00', CENTRE));
  expect(placeOfWalk(walk, at('08:30:00', gps(12, 5)))).toEqual(CENTRE);
});

test('frames taken from a film at home keep the position where it was filmed', () => {
  const filmed = withFilm(walkAt(at('08:00:00', CENTRE)), at('08:00:10', gps(11.1, 20)));
  const walk = withPhoto(filmed, { ...UPRIGHT, filmed: true }, at('19:00:00', gps(12, 3)));
  expect(walk.place).toEqual(gps(11.1, 20));
});

test('a photo taken in place of an unreadable film drops that film', () => {
  const moment = at('08:00:00', CENTRE);
  const filmed = withFilm(startWalk({ scanId: 'scan', ...moment }), moment);
  expect(withPhoto(filmed, UPRIGHT, moment).film).toBeNull();
});
