import assert from 'node:assert/strict';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { eventually } from './eventually.js';

export async function openSocket({ url }, greeting) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  await once(socket, 'open');
  socket.send(greeting);
  return { socket, messages, closeCode: once(socket, 'close').then(([code]) => code) };
}

/** Connects as a person, and returns once the server is sending them what happens. */
export async function listenAs(stack, { token }) {
  const connection = await openSocket(stack, JSON.stringify({ token }));
  await eventually(() => assert.deepEqual(connection.messages, [{ type: 'ready' }]));
  connection.messages.length = 0;
  return connection;
}
