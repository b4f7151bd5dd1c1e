import {EventEmitter} from 'node:events';
import {SOCKET_HEARTBEAT_MS} from '@midmar/core';
import {describe, expect, it, vi} from 'vitest';
import {PhoneLink} from '../src/socket/phone-link.ts';

vi.useFakeTimers();

const openLink = () => {
  const sent = [];
  const socket = Object.assign(new EventEmitter(), {
    bufferedAmount: 0,
    send: message => sent.push(JSON.parse(message)),
    ping: vi.fn(),
    terminate: vi.fn(),
  });
  return {sent, socket, link: new PhoneLink(socket)};
};

describe('a phone’s link', () => {
  it('sends a nudge at once, and those that follow closely once for each subject', () => {
    const {sent, link} = openLink();
    for (const subject of ['feed', 'feed', 'round', 'feed', 'round']) {
      link.nudge({subject, id: 'one'});
    }
    expect(sent).toHaveLength(1);
    vi.advanceTimersByTime(1000);
    expect(sent.map(({data}) => data.subject)).toEqual([
      'feed',
      'feed',
      'round',
    ]);
  });

  it('beats while the phone answers, and drops it when it does not', () => {
    const {sent, socket} = openLink();
    socket.ping.mockImplementationOnce(() => socket.emit('pong'));
    vi.advanceTimersByTime(2 * SOCKET_HEARTBEAT_MS);
    expect(sent).toEqual([{event: 'heartbeat'}, {event: 'heartbeat'}]);
    expect(socket.terminate).not.toHaveBeenCalled();
    vi.advanceTimersByTime(SOCKET_HEARTBEAT_MS);
    expect(socket.terminate).toHaveBeenCalled();
  });

  it('drops a phone that has stopped reading', () => {
    const {sent, socket, link} = openLink();
    socket.bufferedAmount = 1_000_000;
    link.send({event: 'heartbeat'});
    expect(sent).toEqual([]);
    expect(socket.terminate).toHaveBeenCalled();
  });
});
