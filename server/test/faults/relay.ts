import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {noop} from 'es-toolkit';
import {onTestFinished} from 'vitest';

/** The network between a server and its database, for one test. */
export const startRelay = async databaseUrl => {
  const {hostname, port} = new URL(databaseUrl);
  const sockets = new Set();
  let fault = noop;
  const relay = createServer(inward => {
    const outward = connect(Number(port || 5432), hostname);
    for (const [from, to] of [
      [inward, outward],
      [outward, inward],
    ]) {
      sockets.add(from.setNoDelay().on('error', noop));
      from.pipe(to);
    }
    [inward, outward].forEach(fault);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  const failWith = next => {
    fault = next;
    sockets.forEach(fault);
  };
  const cut = () => failWith(socket => socket.destroy());
  onTestFinished(() => {
    cut();
    relay.close();
  });
  return {
    url: Object.assign(new URL(databaseUrl), {
      host: `127.0.0.1:${relay.address().port}`,
    }).href,
    /** Closes every connection, as a database that restarts does. */
    cut,
    /** Carries nothing and closes nothing, as a host that has lost power does. */
    silence: () => failWith(socket => socket.unpipe().pause()),
    /** New connections work again. The old ones stay as they are. */
    mend: () => (fault = noop),
  };
};
