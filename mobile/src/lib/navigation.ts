import { type Href, router } from 'expo-router';

const DOUBLE_TAP_INTERVAL_MS = 350;

let lastPush = { target: '', time: -Infinity };

/** Opens a screen. A double tap opens it once. */
export function pushRoute(href: Href): void {
  const push = { target: JSON.stringify(href), time: performance.now() };
  if (push.target === lastPush.target && push.time - lastPush.time < DOUBLE_TAP_INTERVAL_MS) return;
  lastPush = push;
  router.push(href);
}
