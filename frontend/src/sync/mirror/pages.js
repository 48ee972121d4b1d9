/** Even at three bytes a character, a page is far below Android's 2 MB for one stored value. */
export const PAGE_CHARACTERS = 200000;

const sizeOf = (record) => JSON.stringify(record).length;

/**
 * One collection's records in storage, many to a value. Thousands open in a few reads, and a
 * change rewrites only its own page. Records are read through `upgrade`.
 */
export async function openPages(keys, upgrade = (record) => record) {
  const pages = (await keys.readAll()).sort((a, b) => a.number - b.number);
  const pageOf = new Map(
    pages.flatMap((page) => Object.keys(page.records).map((id) => [id, page])),
  );
  const records = new Map(Array.from(pageOf, ([id, page]) => [id, upgrade(page.records[id])]));
  const unsaved = new Set();

  function addPage() {
    const page = { number: (pages.at(-1)?.number ?? 0) + 1, size: 0, records: {} };
    pages.push(page);
    return page;
  }

  function remove(id) {
    const page = pageOf.get(id);
    if (!page) return;
    page.size -= sizeOf(page.records[id]);
    delete page.records[id];
    pageOf.delete(id);
    records.delete(id);
    unsaved.add(page);
  }

  function put(record) {
    const candidates = [pageOf.get(record.id), pages.at(-1)];
    remove(record.id);
    const size = sizeOf(record);
    const page =
      candidates.find((each) => each && each.size + size <= PAGE_CHARACTERS) ?? addPage();
    page.size += size;
    page.records[record.id] = record;
    pageOf.set(record.id, page);
    records.set(record.id, record);
    unsaved.add(page);
  }

  return {
    put,
    remove,
    get: (id) => records.get(id),
    byId: () => new Map(records),

    /** Pages that could not be written are tried again with the next save. */
    async save() {
      await keys.writeAll([...unsaved].map((page) => [page.number, page]));
      unsaved.clear();
    },
  };
}
