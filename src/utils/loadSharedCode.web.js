let loading = null;

/**
 * Call before each `import()`. Expo puts the code that late downloads share into a script that
 * every visit would wait for; the build leaves only its address in the page.
 */
export default function loadSharedCode() {
  const src = document.querySelector('meta[name="shared-code"]')?.content;
  loading ??= new Promise((resolve, reject) => {
    if (!src) return resolve();
    const onerror = () => {
      loading = null;
      reject(new Error(`Could not load ${src}`));
    };
    document.head.append(
      Object.assign(document.createElement('script'), { src, onload: resolve, onerror }),
    );
  });
  return loading;
}
