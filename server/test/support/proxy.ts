import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands on loopback between a server and its database. */
export async function startProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = [];
  let silent = new Set();
  const forward = (from, to) => {
    sockets.push(from);
    from.on('data', (chunk) => silent.has(from) || to.write(chunk));
    from.on('end', () => silent.has(from) || to.end()).on('error', () => {});
  };
  const proxy = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect({ host: hostname, port: Number(port || 5432), allowHalfOpen: true });
    forward(near, far);
    forward(far, near);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.address().port}` }).href,
    /** As in a failover: the open connections carry nothing more and never close, and new ones work. */
    silence: () => void (silent = new Set(sockets)),
    stop() {
      for (const socket of sockets) socket.destroy();
      proxy.close();
    },
  };
}
