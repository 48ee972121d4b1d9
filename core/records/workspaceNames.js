/** Names that differ only in capitals or spaces count as the same. */
export const comparableName = (name) => name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');

/** From the plainest name to the surest. Only the last tells two of one owner apart. */
const NAMINGS = [
  ({ name }) => name,
  ({ name, owner }) => (owner ? `${name} (${owner.displayName})` : name),
  ({ name, owner }) => (owner ? `${name} (${owner.email})` : name),
  ({ name, id }) => `${name} (#${id.slice(0, 4)})`,
];

/**
 * Gives each of a user's workspaces a `name` that no other has, and keeps the one that its owner
 * typed as `givenName`. `owner` is null for the user's own.
 */
export function withDistinctNames(workspaces) {
  const allNames = NAMINGS.map((nameOf) => workspaces.map(nameOf).map(comparableName));
  return workspaces.map((workspace, position) => {
    const isUnique = (names) =>
      names.indexOf(names[position]) === names.lastIndexOf(names[position]);
    const nameOf = NAMINGS.find((_, index) => isUnique(allNames[index])) ?? NAMINGS.at(-1);
    return { ...workspace, name: nameOf(workspace), givenName: workspace.name };
  });
}
