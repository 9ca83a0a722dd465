const PATIENCE_MS = 1500;

/** The promise's result, or `fallback` if the user would be kept waiting for it. */
export default function unlessSlow(promise, fallback) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, PATIENCE_MS, fallback);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
