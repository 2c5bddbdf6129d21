/** Runs one of the commands in apps/server/test/remote/remoteServer.ts and returns its result. */
export async function callTestServer(commandName, parameters = {}) {
  const url = `${process.env.TEST_SERVER_CONTROL_URL}/${commandName}`;
  const response = await globalThis.nodeFetch(url, {
    method: 'POST',
    body: JSON.stringify(parameters),
  });
  const { result, error } = JSON.parse(await response.text());
  if (error) {
    throw new Error(`Test server command failed: commandName=${commandName}\n${error}`);
  }
  return result;
}
