const subjectIdOf = (name) => name.slice(name.indexOf('-') + 1);

/** A user's half-done work. A draft is named `{what}-{id}`, after its plot or its workspace. */
export const createDrafts = ({ files }, keys, folder) => ({
  /** The id of each draft's plot or workspace. */
  subjectIds: async () => (await keys.names()).map(subjectIdOf),

  /** Removes the drafts, and their files, whose plot's or workspace's id passes `isGone`. */
  async removeWhere(isGone) {
    const names = (await keys.names()).filter((name) => isGone(subjectIdOf(name)));
    await Promise.all(names.map((name) => files.remove(`${folder}/drafts/${name}`)));
    await keys.removeAll(names);
  },
});
