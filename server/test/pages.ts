/** Follows `nextCursor` to the end of a list, and resolves to every item. */
export async function readAllPages(member, path, query = {}) {
  const { body } = await member.api.get(path).query(query).expect(200);
  const laterItems = body.nextCursor
    ? await readAllPages(member, path, { ...query, cursor: body.nextCursor })
    : [];
  return [...body.items, ...laterItems];
}
