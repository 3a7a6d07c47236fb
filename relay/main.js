// `npm run relay`: the relay in the foreground, set up by the environment.
const { startRelay } = require('./startRelay');

const DEFAULT_PORT = 7350;

function readSettings(env) {
  const publicUrl = env.RELAY_URL || undefined;
  if (publicUrl && !/^https?:$/.test(URL.parse(publicUrl)?.protocol)) {
    throw new Error(
      'RELAY_URL must be an address such as https://relay.example.org.',
    );
  }
  return {
    host: env.RELAY_HOST || '127.0.0.1',
    port: Number(env.RELAY_PORT || DEFAULT_PORT),
    publicUrl,
    listedHomes: env.RELAY_HOMES?.match(/[^\s,]+/g),
  };
}

async function main() {
  const settings = readSettings(process.env);
  const relay = await startRelay(settings).catch(({ code }) => {
    throw new Error(
      `Can't listen on ${settings.host}:${settings.port} (${code}). Check RELAY_HOST and RELAY_PORT.`,
    );
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, relay.stop);
  }
  console.log(`The relay is at ${relay.url}`);
}

main().catch(error => {
  console.error(error.message);
  process.exit(1);
});
