import type { PermissionStatus } from '../../src/device/deviceServices';

export function createFakePermission(initialStatus: PermissionStatus) {
  let state = { status: initialStatus, promptResult: 'granted' };
  return {
    permission: {
      getStatus: async () => state.status,
      async request() {
        if (state.status === 'undetermined') {
          state.status = state.promptResult;
        }
        return state.status;
      },
    },
    /** `promptResult` is the user's answer to the prompt that an `undetermined` status shows. */
    setStatus(status: PermissionStatus, { promptResult = 'granted' } = {}) {
      state = { status, promptResult };
    },
  };
}
