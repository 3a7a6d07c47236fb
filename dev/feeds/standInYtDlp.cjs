// Stands in for yt-dlp. A stand-in YouTube on loopback answers each address with
// what the real program would print, or refuses it with the words of its error.
async function main() {
  const url = new URL(process.argv.at(-1));
  if (url.hostname !== '127.0.0.1') {
    throw new Error('The stand-in opens only addresses on this computer');
  }
  const response = await fetch(url, { redirect: 'error' });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(text);
  }
  console.log(text);
}

main().catch(error => {
  console.error(`ERROR: ${error.message}`);
  process.exitCode = 1;
});
