import concurrently from 'concurrently';

// Runs `npm run dev` on this computer's LAN address, so that a phone can reach the server and Metro.
const lanAddress = process.argv[2];
if (!lanAddress) throw new Error('Usage: npm run dev:lan -- <LAN address of this computer>');

const apiUrl = `http://${lanAddress}:8080`;
const env = {
  LISTEN_ADDR: `${lanAddress}:8080`,
  PUBLIC_BASE_URL: apiUrl,
  EXPO_PUBLIC_API_URL: apiUrl,
  REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
};
const commands = ['npm:dev:server', 'npm:dev:seed', 'npm:dev:metro -- --lan'].map((command) => ({ command, env }));

concurrently(commands, { raw: true, killOthersOn: 'failure' }).result.catch(() => process.exit(1));
