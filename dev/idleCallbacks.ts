const requestIdle = window.requestIdleCallback;

// Safari has none, and react-native-web then uses a timer.
if (requestIdle) window.requestIdleCallback = (callback) => requestIdle(callback, { timeout: 50 });

export {};

/*
In a browser, lists fill their later rows when it is idle, and a still page in headless Chromium may never say that it is.
*/
