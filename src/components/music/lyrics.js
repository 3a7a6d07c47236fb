/** The start of the line being sung, or null before the first. Lines that share it are sung together. */
export function sungFromSec(lines, positionSec) {
  const begun = lines.filter(line => line.startSec <= positionSec);
  return begun[begun.length - 1]?.startSec ?? null;
}
