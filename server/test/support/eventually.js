import { setTimeout } from 'node:timers/promises';

/** Repeats a check until it stops throwing. For what happens in another process. */
export async function eventually(check, attemptsLeft = 300) {
  try {
    return await check();
  } catch (error) {
    if (attemptsLeft === 0) throw error;
    await setTimeout(100);
    return eventually(check, attemptsLeft - 1);
  }
}
