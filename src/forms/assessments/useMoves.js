import { startTransition, useLayoutEffect, useState } from 'react';
import { REVIEW } from './pages';
import { itemLeftOffAt, nextOpenItem } from './progress';

const holds = (page, name) => page.key === name || page.items.some(({ code }) => code === name);

const firstTarget = (page) => page.items[0]?.code ?? page.key;

function createMoves({ items, pages, readProgress }, firstPage, onTurn) {
  const targets = new Map();
  let current = null;
  // While a page turns, `targets` still holds those of the page that is leaving.
  let latestPage = firstPage;

  function turnTo(place, atOnce) {
    latestPage = place.page;
    onTurn(place, atOnce);
  }

  /** `name` is an item's code, or 'review'. */
  function to(name, { atOnce = false } = {}) {
    current = name;
    if (holds(latestPage, name) && targets.has(name)) targets.get(name)({ scroll: true });
    else turnTo({ page: pages.find((page) => holds(page, name)), name }, atOnce);
  }

  // The next key may come at any moment, and must find the next item and not answer this one again.
  const byKeyTo = (name) => to(name, { atOnce: true });

  return {
    to,
    toPage(page) {
      current = null;
      turnTo({ page, name: firstTarget(page) });
    },
    step(name, by) {
      const names = [...items.map(({ code }) => code), REVIEW.key];
      const next = names[names.indexOf(name) + by];
      if (next) byKeyTo(next);
    },
    toNextOpen: (after) => byKeyTo(nextOpenItem(items, readProgress(), after)?.code ?? REVIEW.key),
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
  return { page, name: holds(page, name) ? name : firstTarget(page) };
}

/**
 * Which page is open, and the ways to move about. `moves` stays the same object. A tap sets the
 * `chosenPage` first, for the links and buttons, and the `place` follows when its cards are drawn.
 */
export default function useMoves(checklist, pageKey, scrollRef) {
  const [place, setPlace] = useState(() => openingPlace(checklist, pageKey));
  const [chosenPage, setChosenPage] = useState(place.page);
  const [moves] = useState(() =>
    createMoves(checklist, place.page, (next, atOnce) => {
      setChosenPage(next.page);
      if (atOnce) setPlace(next);
      else startTransition(() => setPlace(next));
    }),
  );

  useLayoutEffect(() => {
    const atTop = place.name === firstTarget(place.page);
    if (atTop) scrollRef.current?.scrollTo({ y: 0, animated: false });
    else moves.touch(place.name);
    moves.reveal(place.name, { scroll: !atTop });
  }, [place, moves, scrollRef]);

  return { place, chosenPage, moves };
}
