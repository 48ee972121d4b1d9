/** Returns the function that says which of the `photos` may stand behind and beside one of them. */
export function surroundingsAmong(photos) {
  const inField = (label) =>
    photos.filter((photo) => photo.setting === 'field' && photo.label === label);
  const scenery = inField('not_plant');
  const sceneryAndFoliage = [...scenery, ...inField('healthy')];
  const byClass = {};
  for (const photo of photos) (byClass[photo.className] ??= []).push(photo);

  return (photo) => ({
    scenery,
    backgrounds: photo.species === 'none' ? scenery : sceneryAndFoliage,
    kin: byClass[photo.className] ?? [photo],
    healthyKin: byClass[`${photo.species}__healthy`],
  });
}
