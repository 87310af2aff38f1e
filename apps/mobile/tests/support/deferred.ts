/** A promise that the test settles. Node 20 has no `Promise.withResolvers`. */
export function createDeferred() {
  let resolve, reject;
  const promise = new Promise((resolvePromise, rejectPromise) => {
    resolve = resolvePromise;
    reject = rejectPromise;
  });
  return { promise, resolve, reject };
}
