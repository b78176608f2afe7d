/** What the iPhone's services use of expo-notifications, with the behaviour of its iOS source. */
export const notificationCentre = () => {
  const tapListeners = new Set();
  const permission = async () => ({ status: centre.status, granted: centre.status === "granted" });

  const centre = {
    status: "granted",
    pending: new Map(),
    lastTap: null,
    handler: null,
    tap: (request, date = Date.now()) => {
      centre.lastTap = { notification: { request, date } };
      tapListeners.forEach((listener) => listener(centre.lastTap));
    },
    library: {
      SchedulableTriggerInputTypes: { DATE: "date" },
      getPermissionsAsync: permission,
      requestPermissionsAsync: jest.fn(permission),
      getAllScheduledNotificationsAsync: jest.fn(async () => [...centre.pending.values()]),
      cancelScheduledNotificationAsync: jest.fn(async (id) => void centre.pending.delete(id)),
      scheduleNotificationAsync: jest.fn(async (request) => {
        if (request.trigger.date <= Date.now()) throw new Error("time interval must be greater than 0");
        centre.pending.set(request.identifier, request);
      }),
      setNotificationHandler: (handler) => void (centre.handler = handler),
      getLastNotificationResponse: () => centre.lastTap,
      addNotificationResponseReceivedListener: (listener) => {
        tapListeners.add(listener);
        return { remove: () => tapListeners.delete(listener) };
      },
    },
  };
  return centre;
};
