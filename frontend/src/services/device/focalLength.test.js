import { focal35mmOf } from './focalLength';

test('reads the focal length under the name that Android gives it', () => {
  expect(focal35mmOf({ FocalLength: 5.4, FocalLengthIn35mmFilm: 24 })).toBe(24);
});

test('reads the focal length under the name that iOS gives it', () => {
  expect(focal35mmOf({ FocalLength: 5.1, FocalLenIn35mmFilm: 26 })).toBe(26);
});

test('a focal length of 0 means unknown', () => {
  expect(focal35mmOf({ FocalLengthIn35mmFilm: 0 })).toBeNull();
});

test('a photo without EXIF has no focal length', () => {
  expect(focal35mmOf(undefined)).toBeNull();
});
