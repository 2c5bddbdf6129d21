import { startHttpServer } from './httpServer';

const HOST = '127.0.0.1';

test('finishes a request that is in progress when it closes', async () => {
  let closing;
  const server = await startHttpServer(
    (_request, response) => {
      closing = server.close();
      setImmediate(() => response.end('finished'));
    },
    HOST,
    0,
  );

  const response = await fetch(`http://${HOST}:${server.port}`);
  await closing;

  expect(await response.text()).toBe('finished');
});

test('names the variable when its port is in use', async () => {
  const server = await startHttpServer(() => {}, HOST, 0);

  const secondStart = startHttpServer(() => {}, HOST, server.port).finally(server.close);

  await expect(secondStart).rejects.toThrow('HTTP_PORT');
});
