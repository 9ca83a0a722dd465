import { createContext } from 'react';

/** What the navigator tells a page: the ways out, and how much of each edge it must keep clear. */
export default createContext({ goBack: null, goHome: null, topInset: 0, bottomInset: 0 });
