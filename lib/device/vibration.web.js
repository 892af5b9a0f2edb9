// Browsers log an error for a vibration before the first tap, and Safari has no vibration at all.
function vibrate(pattern) {
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(pattern);
}

export function vibrateForSuccess() {
  vibrate(60);
}

export function vibrateForAttention() {
  vibrate([300, 120, 300]);
}
