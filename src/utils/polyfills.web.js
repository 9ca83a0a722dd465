// Browsers have all that the app uses. But the content policy forbids `new Function`, which zod
// would try; this is its `config({ jitless: true })`, without loading zod before Sign-in.
globalThis.__zod_globalConfig = { jitless: true };
