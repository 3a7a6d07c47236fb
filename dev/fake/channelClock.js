const TIME_ZONES = [
  { id: 'America/New_York', name: 'Eastern Time' },
  { id: 'Asia/Calcutta', name: 'India Standard Time' },
  { id: 'Europe/London', name: 'United Kingdom Time' },
];

export function channelClockRoutes({ route }) {
  route('GET /channels/time-zones', 'owner', () => TIME_ZONES);
}
