const DEFAULT_ACTION = "expo.modules.notifications.actions.DEFAULT";

/** As iOS stores and returns it: nothing null or undefined, and no order kept among fields. */
export const asPropertyList = (value) => {
  if (value === null || value === undefined) throw new Error("Not a property list");
  if (Array.isArray(value)) return value.map(asPropertyList);
  if (typeof value !== "object") return value;
  return Object.fromEntries(
    Object.entries(value)
      .reverse()
      .map(([key, each]) => [key, asPropertyList(each)]),
  );
};

const emitter = (name) => {
  const listeners = new Map();
  return {
    __expo_module_name__: name,
    addListener: (event, listener) => (listeners.set(listener, event), { remove: () => listeners.delete(listener) }),
    emit: (event, value) => Promise.all([...listeners].map(([listener, heard]) => heard === event && listener(value))),
  };
};

/** Puts stand-ins for expo-notifications' Swift modules under its own JavaScript. Call it after `jest.resetModules`. */
export const notificationCentre = () => {
  const permission = async () => ({ status: centre.status, granted: centre.status === "granted" });
  const [responses, presenting] = [emitter("ExpoNotificationsEmitter"), emitter("ExpoNotificationsHandlerModule")];
  let [lastResponse, behaviour] = [null, null];

  const centre = {
    status: "granted",
    pending: new Map(),
    delivered: new Map(),
    categories: new Map(),
    requestPermission: jest.fn(permission),
    scheduler: {
      getAllScheduledNotificationsAsync: jest.fn(async () => [...centre.pending.values()]),
      cancelScheduledNotificationAsync: jest.fn(async (id) => void centre.pending.delete(id)),
      scheduleNotificationAsync: jest.fn(async (identifier, content, trigger) => {
        if (!(trigger.timestamp > Date.now())) throw new Error("time interval must be greater than 0");
        centre.pending.set(identifier, {
          identifier,
          content: { ...content, data: asPropertyList(content.data) },
          trigger,
        });
      }),
    },
    deliverDue: () => {
      for (const [id, request] of centre.pending) {
        if (request.trigger.timestamp <= Date.now() && centre.pending.delete(id)) centre.delivered.set(id, request);
      }
    },
    buttonsOf: ({ content }) => centre.categories.get(content.categoryIdentifier) ?? [],
    /** Taps a notification, or its button with this title. */
    tap: (request, { date = Date.now(), button } = {}) => {
      const actionIdentifier = button
        ? centre.buttonsOf(request).find(({ buttonTitle }) => buttonTitle === button).identifier
        : DEFAULT_ACTION;
      centre.delivered.delete(request.identifier);
      lastResponse = { actionIdentifier, notification: { request, date: date / 1000 } };
      void responses.emit("onDidReceiveNotificationResponse", lastResponse);
    },
    /** How the app wants this shown while it is in front. */
    present: async (request) => {
      await presenting.emit("onHandleNotification", { id: request.identifier, notification: { request } });
      return behaviour;
    },
  };

  const modules = {
    ExpoNotificationScheduler: centre.scheduler,
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: permission,
      requestPermissionsAsync: centre.requestPermission,
    },
    ExpoNotificationCategoriesModule: {
      setNotificationCategoryAsync: async (id, actions) => void centre.categories.set(id, actions),
    },
    ExpoNotificationPresenter: {
      getPresentedNotificationsAsync: async () => [...centre.delivered.values()].map((request) => ({ request })),
      dismissNotificationAsync: async (id) => void centre.delivered.delete(id),
    },
    ExpoNotificationsEmitter: { ...responses, getLastNotificationResponse: () => lastResponse },
    ExpoNotificationsHandlerModule: {
      ...presenting,
      handleNotificationAsync: async (_, wanted) => (behaviour = wanted),
    },
  };
  const core = jest.requireMock("expo-modules-core");
  const others = core.requireNativeModule;
  core.requireNativeModule = (name) => {
    // jest-expo pretends to be Expo Go, about which the library warns.
    if (name === "ExpoGo") throw new Error("No such module");
    return modules[name] ?? others(name);
  };
  return centre;
};
