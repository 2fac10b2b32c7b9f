import { once } from 'node:events';
import net from 'node:net';

/** A loopback relay to the server, standing in for one device's bad network. */
export async function openFaultyLink(origin) {
  const { hostname, port } = new URL(origin);
  const connections = new Set();
  const link = {
    down: false,
    repliesToLose: 0,
    bytesReceived: 0,
    cut: () => connections.forEach((close) => close()),
  };

  const relay = net.createServer((device) => {
    if (link.down) return device.destroy();
    const server = net.connect(port, hostname);
    function close() {
      connections.delete(close);
      device.destroy();
      server.destroy();
    }
    connections.add(close);
    device.on('error', close).on('close', close).pipe(server);
    server.on('error', close).on('end', () => device.end());
    // The server has acted by now, and the device never hears of it.
    server.on('data', (bytes) => {
      link.bytesReceived += bytes.length;
      if (link.repliesToLose === 0) return device.write(bytes);
      link.repliesToLose -= 1;
      close();
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(link, {
    origin: `http://127.0.0.1:${relay.address().port}`,
    close() {
      link.cut();
      relay.close();
    },
  });
}
