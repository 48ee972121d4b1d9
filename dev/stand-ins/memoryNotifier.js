/** Keeps notifications in `shown` and `scheduled`. `tap(notification)` acts as the user would. */
export function createMemoryNotifier({ granted = true } = {}) {
  const shown = [];
  const scheduled = new Map();
  const listeners = new Set();
  let permission = 'undetermined';

  return {
    shown,
    scheduled,
    tap: ({ target }) => listeners.forEach((listener) => listener(target)),

    permission: async () => permission,

    async requestPermission() {
      permission = granted ? 'granted' : 'denied';
      return permission;
    },

    async post(notification) {
      if (notification.at) scheduled.set(notification.id, notification);
      else shown.push(notification);
    },

    async cancel(id) {
      scheduled.delete(id);
    },

    async clear() {
      scheduled.clear();
      shown.length = 0;
    },

    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
