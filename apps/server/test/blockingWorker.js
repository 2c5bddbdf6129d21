/** A worker task that only the termination of its thread can end. */
export default function blockThread() {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
}
