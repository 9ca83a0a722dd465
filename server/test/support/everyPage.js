/** The items of all pages of a list, whose `url` already has a query. */
export async function everyPage(actor, url) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await actor.get(`${url}&cursor=${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}
