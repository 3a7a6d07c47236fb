/** Lists each alert in `alerts` and in the browser's console. */
export function createNotifications(conditions) {
  const alerts = [];
  const isAllowed = () => conditions.get().notifications === 'granted';
  return {
    alerts,
    requestPermission: async () => isAllowed(),
    async show(alert) {
      if (isAllowed()) {
        alerts.push(alert);
        console.info(`Notification: ${alert.title} · ${alert.body}`);
      }
    },
    // A tab keeps downloading without a notice.
    async showOngoing() {},
    async hideOngoing() {},
  };
}
