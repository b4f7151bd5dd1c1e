import {EDITED_AT_HEADER, SERVER_TIME_HEADER} from '@midmar/core';

/** Holds back the replies to one route. The returned function lets them through. */
export const holdReplies = (link, route) => {
  let release;
  const until = new Promise(resolve => (release = resolve));
  link.fault = request => (request.route === route ? {until} : undefined);
  return release;
};

/** The fault befalls the next requests to a route, and no later ones. */
export const failNext = (link, route, fault, times = 1) => {
  link.fault = request =>
    request.route === route && times-- > 0 ? fault : undefined;
};

/** A link for a phone whose clock is wrong. Jest has one clock, so the times are shifted on the wire instead. */
export const linkWithClockOff = (server, byMs) => {
  const link = server.connect();
  const send = link.adapter;
  const shift = (headers, name, ms) => {
    headers[name] &&= new Date(Date.parse(headers[name]) + ms).toISOString();
  };
  link.adapter = async config => {
    shift(config.headers, EDITED_AT_HEADER, byMs);
    const reply = await send(config);
    shift(reply.headers, SERVER_TIME_HEADER, -byMs);
    return reply;
  };
  return link;
};
