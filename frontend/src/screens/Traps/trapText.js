/** "Codling moth · North gate". A trap for a pest that is not listed goes by its name alone. */
export const trapTitle = ({ pest, name }, t) =>
  [pest !== 'otherPest' && t(`infection.model.${pest}`), name].filter(Boolean).join(' · ');
