const PROGRESS_EVERY_MS = 1000;

export function progressPrinter() {
  let printedAt = Date.now();
  return ({ table, done, total }) => {
    if (done < total && Date.now() - printedAt < PROGRESS_EVERY_MS) return;
    printedAt = Date.now();
    console.log(`  ${table}: ${done} of ${total}`);
  };
}
