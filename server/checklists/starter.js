// The checklist that every new government starts with. It follows the topics of South Korea's
// restaurant hygiene grade scheme, and is not the official form.
import { readFileSync } from 'node:fs';

const PARTS = ['basic', 'dining', 'kitchen', 'staff', 'common'];

export default PARTS.flatMap((part) =>
  JSON.parse(readFileSync(new URL(`./starter/${part}.json`, import.meta.url), 'utf8')),
);
