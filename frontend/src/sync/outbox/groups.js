/** Splits queued entries into those that were saved together, to be accepted or refused as one. */
export function groupsOf(entries) {
  const groups = [];
  for (const entry of entries) {
    const joinsLast = entry.groupId && entry.groupId === groups.at(-1)?.[0].groupId;
    if (joinsLast) groups.at(-1).push(entry);
    else groups.push([entry]);
  }
  return groups;
}

/** About how many characters these writes take in a request. */
export const lengthOf = (writes) => JSON.stringify(writes).length;
