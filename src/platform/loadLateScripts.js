const loads = new Map();

const addScript = (src) =>
  new Promise((onload, reject) => {
    function onerror() {
      loads.delete(src);
      reject(new Error(`Could not load ${src}`));
    }
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
  });

function load(src) {
  if (!loads.has(src)) loads.set(src, addScript(src));
  return loads.get(src);
}

/**
 * Browsers only. Fetches all the code that lies behind Sign-in, which the build lists in the page,
 * and must come before any `import()`. It comes whole, so no screen can turn out to be missing when
 * the connection drops or the release changes.
 */
export default function loadLateScripts() {
  const tags = [...document.querySelectorAll('meta[name="late-script"]')];
  return Promise.all(tags.map(({ content }) => load(content)));
}
