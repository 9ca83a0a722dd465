import { createContext } from 'react';

/** What Enter does in a one-line field of a browser, unless the field has its own use for it. */
export default createContext(undefined);
