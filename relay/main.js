// `npm run relay`: the relay in the foreground, set up by the environment.
const { startRelay } = require('./startRelay');

const DEFAULT_PORT = 7350;
const REMOTE_ID = /^[\da-f]{32}$/;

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
    listedHomes: env.RELAY_HOMES?.toLowerCase().match(/[^\s,]+/g) ?? [],
  };
}

function warnAboutHomes(listedHomes) {
  const mistyped = listedHomes.filter(id => !REMOTE_ID.test(id));
  for (const id of mistyped) {
    console.log(
      `"${id}" in RELAY_HOMES is not a remote ID, which has 32 characters.`,
    );
  }
  if (mistyped.length === listedHomes.length) {
    console.log(
      "RELAY_HOMES lists no home, so every server is turned away. A server's remote ID is under Remote access on its console.",
    );
  }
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
  warnAboutHomes(settings.listedHomes);
}

main().catch(error => {
  console.error(error.message);
  process.exit(1);
});
