/** What opens the app from outside: a link, or a reminder's id. One that comes while nothing listens starts it. */
export function createLinks() {
  let listener = null;
  let starting = null;
  return {
    subscribe(next) {
      listener = next;
      if (starting) listener(starting);
      starting = null;
      return () => void (listener = null);
    },

    // For tests.
    open(url) {
      if (listener) listener(url);
      else starting = url;
    },
  };
}
