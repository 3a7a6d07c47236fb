export function greetingAt(hour) {
  if (hour >= 5 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function isHomeEmpty({ rows }) {
  return rows.every(row => row.items.length === 0);
}
