import { useLayoutEffect, useState } from 'react';
import { REVIEW } from './pages';
import { itemLeftOffAt, nextOpenItem } from './progress';

const holds = (page, name) => page.key === name || page.items.some(({ code }) => code === name);

const firstTarget = (page) => page.items[0]?.code ?? page.key;

const turnedTo = (page, name = firstTarget(page)) => ({
  page,
  name,
  atTop: name === firstTarget(page),
});

function createMoves({ items, pages, readProgress }, setPlace) {
  const targets = new Map();
  let current = null;

  /** `name` is an item's code, or 'review'. */
  function to(name) {
    current = name;
    const page = pages.find((one) => holds(one, name));
    setPlace((from) => (from.page === page ? { page, name } : turnedTo(page, name)));
  }

  return {
    to,
    toPage(page) {
      current = null;
      setPlace(turnedTo(page));
    },
    step(name, by) {
      const names = [...items.map(({ code }) => code), REVIEW.key];
      const next = names[names.indexOf(name) + by];
      if (next) to(next);
    },
    toNextOpen: (after) => to(nextOpenItem(items, readProgress(), after)?.code ?? REVIEW.key),
    /** Goes on from the item last answered or moved to. */
    toNextOpenOn: (page) => to(nextOpenItem(page.items, readProgress(), current)?.code ?? page.key),
    touch(name) {
      current = name;
    },
    register(name, reveal) {
      targets.set(name, reveal);
      return () => targets.delete(name);
    },
    reveal: (name, options) => targets.get(name)?.(options),
  };
}

function openingPlace({ items, pages, readProgress }, pageKey) {
  const name = itemLeftOffAt(items, readProgress())?.code ?? REVIEW.key;
  const asked = pages.find(({ key }) => key === pageKey);
  const page = asked ?? pages.find((one) => holds(one, name));
  return turnedTo(page, holds(page, name) ? name : undefined);
}

/**
 * Which page is open, and the ways to move about. `moves` stays the same object. On a
 * `cramped` screen a page opens at its first question, which its headings would push out of view.
 */
export default function useMoves(checklist, { pageKey, scrollRef, cramped }) {
  const [place, setPlace] = useState(() => openingPlace(checklist, pageKey));
  const [moves] = useState(() => createMoves(checklist, setPlace));

  // After the drawing, so that a finding that has just unfolded cannot push the target away.
  useLayoutEffect(() => {
    if (place.atTop) scrollRef.current?.scrollTo({ y: 0, animated: false });
    else moves.touch(place.name);
    moves.reveal(place.name, { scroll: !place.atTop || cramped });
  }, [place, moves, scrollRef, cramped]);

  return { page: place.page, moves };
}
