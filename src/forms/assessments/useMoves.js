import { useLayoutEffect, useState } from 'react';
import { EARLIER, REVIEW } from './pages';
import { itemLeftOffAt, nextOpenItem } from './progress';

const holds = (page, name) => page.key === name || page.items.some(({ code }) => code === name);

const firstTarget = (page) => page.items[0]?.code ?? page.key;

const turnedTo = (page, name = firstTarget(page)) => ({
  pageKey: page.key,
  name,
  atTop: name === firstTarget(page),
  isAimed: true,
});

function createMoves({ items, pages, readProgress }, setPlace) {
  const targets = new Map();
  let current = null;
  let currentPageKey = null;

  // `answered` is what "the rest is fine" did on the way here, kept until the page is left.
  function toTargetOn(page, name, answered) {
    current = name;
    currentPageKey = page.key;
    setPlace((from) =>
      from.pageKey === page.key
        ? { ...from, name, atTop: false, isAimed: true, answered: answered ?? from.answered }
        : { ...turnedTo(page, name), answered },
    );
  }

  /** `name` is an item's code, or 'review'. */
  function to(name) {
    const page = pages.find((one) => holds(one, name));
    toTargetOn(page, name);
  }

  const codesOf = (some) => some.map(({ code }) => code);
  const beside = (names, name, by) => names[names.indexOf(name) + by];

  return {
    to,
    toPage(page) {
      current = null;
      setPlace({ ...turnedTo(page), isAimed: false });
    },
    /** The page of earlier findings has its own order, and leads on to the checklist's start. */
    step(name, by, page) {
      const isEarlier = page?.key === EARLIER.key;
      const names = isEarlier ? codesOf(page.items) : [...codesOf(items), REVIEW.key];
      const next = beside(names, name, by);
      if (next && isEarlier) toTargetOn(page, next);
      else if (next) to(next);
      else if (isEarlier && by > 0) to(nextOpenItem(items, readProgress())?.code ?? REVIEW.key);
    },
    toNextOpen: (after) => to(nextOpenItem(items, readProgress(), after)?.code ?? REVIEW.key),
    /** Goes on from the item last answered or moved to. */
    toNextOpenOn(page, answered) {
      const after = currentPageKey === page.key ? current : null;
      toTargetOn(page, nextOpenItem(page.items, readProgress(), after)?.code ?? page.key, answered);
    },
    touch(name, pageKey) {
      current = name;
      currentPageKey = pageKey;
    },
    register(name, reveal) {
      targets.set(name, reveal);
      return () => targets.delete(name);
    },
    reveal: (name, options) => targets.get(name)?.(options),
  };
}

function openingPlace({ items, byOfficer, readProgress }, pages, pageKey) {
  const progress = readProgress();
  const name = itemLeftOffAt(items, progress)?.code ?? REVIEW.key;
  const beginsWithEarlier = byOfficer && progress.byCode.size === 0;
  const asked = pages.find(({ key }) => key === (pageKey ?? (beginsWithEarlier && EARLIER.key)));
  const page = asked ?? pages.find((one) => one.key !== EARLIER.key && holds(one, name));
  return turnedTo(page, holds(page, name) ? name : undefined);
}

/**
 * Which of `pages` is open, and the ways to move about. `moves` stays the same object. On a
 * `cramped` screen a page opens at its first question, which its headings would push out of view.
 */
export default function useMoves(checklist, { pages, pageKey, scrollRef, cramped }) {
  const [place, setPlace] = useState(() => openingPlace(checklist, pages, pageKey));
  const [moves] = useState(() => createMoves(checklist, setPlace));

  // After the drawing, so that a finding that has just unfolded cannot push the target away.
  useLayoutEffect(() => {
    if (place.atTop) scrollRef.current?.scrollTo({ y: 0, animated: false });
    else moves.touch(place.name, place.pageKey);
    moves.reveal(place.name, { scroll: !place.atTop || cramped });
  }, [place, moves, scrollRef, cramped]);

  return {
    page: pages.find(({ key }) => key === place.pageKey) ?? pages[0],
    aimedAt: place.isAimed ? place.name : null,
    answered: place.answered,
    moves,
  };
}
