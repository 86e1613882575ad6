import { once } from 'node:events';
import { offline } from './lib/expo.js';
import { appFolder, launch, main, tool } from './lib/run.js';
import { build } from './lib/targets.js';

await main(async () => {
  await build();

  // `npm run phone -- demo` serves the sample building. Anything else is for Expo.
  const args = process.argv.slice(2);
  const command = args.includes('demo') ? 'demo' : 'serve';
  const expoArgs = args.filter((arg) => arg !== 'demo');
  const port = process.env.PORT ?? '3000';

  const server = launch([process.execPath, 'dist/cli.js', command], {
    env: { HOST: '0.0.0.0', ...process.env, PORT: port },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  // The app finds the server on the host that it was loaded from, at this port.
  const expo = launch([...tool('expo'), 'start', ...expoArgs], {
    cwd: appFolder,
    env: { ...offline, ...process.env, EXPO_PUBLIC_API_PORT: port },
  });

  const stopBoth = () => [server, expo].forEach((child) => child.kill());
  process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
  const [code] = await Promise.race([once(server, 'exit'), once(expo, 'exit')]);
  stopBoth();
  process.exitCode = code ?? 0;
});
