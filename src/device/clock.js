/** `uptime()` counts from the phone's boot and ignores changes to its clock. */
export const clock = {
  now: () => Date.now(),
  uptime: () => performance.now(),
};
