import path from 'node:path';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';
import { Pool } from 'pg';

import { type Simulator, startSimulator } from '../camera/simulator';
import { FEATURED_CAMERA } from '../fixtures/cameras';
import { DATABASE_URL } from './database';
import { LOOPBACK_ADDRESS } from './http-server';
import { PROJECT_DIRECTORY } from './paths';
import {
  getLanAddress,
  PreflightError,
  prepareDatabase,
  prepareRelay,
  selectPort,
} from './preflight';
import { RelayProcess } from './relay-process';
import { deleteFixtures, seedFixtures } from './seed';
import { isResponding, waitUntil } from './wait-until';

const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/.data');
const EXPO_START_TIMEOUT_MS = 300_000;

interface Addresses {
  isLan: boolean;
  /** The address at which a phone or browser reaches this machine. */
  host: string;
  relayPort: number;
  expoPort: number;
  simulatorPort: number;
}

const selectAddresses = async (): Promise<Addresses> => {
  const { values } = parseArgs({
    options: { lan: { type: 'boolean', default: false } },
  });
  return {
    isLan: values.lan,
    host: values.lan ? getLanAddress() : LOOPBACK_ADDRESS,
    relayPort: await selectPort('SUNPOST_RELAY_PORT', 8080),
    expoPort: await selectPort('SUNPOST_EXPO_PORT', 8081),
    simulatorPort: await selectPort('SUNPOST_SIMULATOR_PORT', 8082),
  };
};

const createRelay = ({ isLan, host, relayPort, expoPort }: Addresses) => {
  const originHosts = new Set(['localhost', LOOPBACK_ADDRESS, host]);
  return new RelayProcess({
    databaseUrl: DATABASE_URL,
    photoDirectory: path.join(DATA_DIRECTORY, 'photos'),
    host: isLan ? '0.0.0.0' : LOOPBACK_ADDRESS,
    port: relayPort,
    environment: {
      RUST_LOG: process.env.RUST_LOG ?? 'warn',
      SUNPOST_ALLOWED_ORIGINS: [...originHosts]
        .map((name) => `http://${name}:${expoPort}`)
        .join(','),
    },
  });
};

const startSeededSimulator = async (relay: RelayProcess, port: number) => {
  const database = new Pool({ connectionString: DATABASE_URL, max: 1 });
  const simulator: Simulator = await startSimulator({
    relayUrl: relay.url,
    talkDirectory: path.join(DATA_DIRECTORY, 'talk'),
    port,
    onReset: async () => {
      await deleteFixtures({ database, relay, simulator });
      await seedFixtures({ database, relay, simulator });
    },
  });
  console.log('Seeding the cameras and 14 days of passages…');
  await seedFixtures({ database, relay, simulator });
  return simulator;
};

/** Runs the relay and Expo until one of them exits or this process gets a signal. */
const startServers = (
  { isLan, host, relayPort, expoPort }: Addresses,
  relay: RelayProcess,
) =>
  concurrently(
    [
      {
        name: 'relay',
        command: `"${relay.binary}" serve`,
        env: relay.environment,
      },
      {
        name: 'expo',
        command: `expo start dev --web --dev-client --scheme sunpost --port ${expoPort} ${isLan ? '--lan' : '--localhost'}`,
        env: {
          BROWSER: 'none',
          EXPO_PUBLIC_RELAY_URL: `http://${host}:${relayPort}`,
        },
      },
    ],
    {
      cwd: PROJECT_DIRECTORY,
      prefix: 'name',
      killOthersOn: ['success', 'failure'],
    },
  );

const printAddresses = (
  { isLan, host, relayPort, expoPort }: Addresses,
  simulatorUrl: string,
) =>
  console.log(`
Sunpost is running. Ctrl-C stops it.

  Browser preview     http://localhost:${expoPort}
  Development build   http://${isLan ? host : 'localhost'}:${expoPort}${isLan ? '' : ' (for a phone on your Wi-Fi: npm run dev -- --lan)'}
  Camera simulator    ${simulatorUrl}
  Relay               http://${host}:${relayPort}

  Activation code to try: ${FEATURED_CAMERA.activationCode}
`);

const startDevelopment = async () => {
  const addresses = await selectAddresses();
  await prepareDatabase();
  prepareRelay();

  const relay = createRelay(addresses);
  const { commands, result } = startServers(addresses, relay);
  result.then(
    () => process.exit(),
    () => process.exit(1),
  );
  try {
    await waitUntil('the relay', () => isResponding(`${relay.url}/health`));
    const simulator = await startSeededSimulator(
      relay,
      addresses.simulatorPort,
    );
    await waitUntil(
      'Expo',
      () =>
        isResponding(`http://${LOOPBACK_ADDRESS}:${addresses.expoPort}/status`),
      EXPO_START_TIMEOUT_MS,
    );
    printAddresses(addresses, simulator.url);
  } catch (error) {
    commands.forEach((command) => command.kill());
    throw error;
  }
};

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof PreflightError ? error.message : error);
  process.exitCode = 1;
});
