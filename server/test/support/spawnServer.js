import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Starts a program that prints "Listening on URL". `listening` resolves to that URL. */
export function spawnServer(program, args, options) {
  const child = spawn(program, args, options);
  const exited = once(child, 'close');
  let output = '';
  const listening = new Promise((resolve, reject) => {
    const collect = (text) => {
      output += text;
      const [, url] = /Listening on (\S+)\n/.exec(output) ?? [];
      if (url) resolve(url);
    };
    child.stdout.on('data', collect);
    child.stderr?.on('data', collect);
    exited.then(() => reject(new Error(`The server stopped: ${output}`)), reject);
  });
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }
  return { pid: child.pid, listening, stop, output: () => output };
}
