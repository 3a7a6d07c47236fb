/** `shown` lists the alerts and `ongoing` holds the download notice, or null. */
export function createFakeNotifications() {
  const notifications = {
    isAllowed: true,
    shown: [],
    ongoing: null,
    requestPermission: async () => notifications.isAllowed,
    async show(alert) {
      if (notifications.isAllowed) {
        notifications.shown.push(alert);
      }
    },
    async showOngoing(notice) {
      notifications.ongoing = notice;
    },
    async hideOngoing() {
      notifications.ongoing = null;
    },
  };
  return notifications;
}
