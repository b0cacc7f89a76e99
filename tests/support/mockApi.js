import axios, { AxiosError } from 'axios';

import { matchRoute } from './matchRoute';

class Failure {
  constructor(properties) {
    Object.assign(this, properties);
  }
}

export function replyWithError(status, code, message, details, headers = {}) {
  return new Failure({
    response: { status, headers, data: { code, message, details } },
  });
}

export const replyOffline = () => new Failure({ code: AxiosError.ERR_NETWORK });
export const replyTimeout = () => new Failure({ code: AxiosError.ETIMEDOUT });
export const replyNever = () => () => new Promise(() => {});

function parseRequest({ method, url, params, data, headers }) {
  const [path, queryString] = url.split('?');
  return {
    method: method.toUpperCase(),
    path,
    query: {
      ...Object.fromEntries(new URLSearchParams(queryString)),
      ...params,
    },
    body: typeof data === 'string' ? JSON.parse(data) : data,
    headers,
    token: headers.Authorization?.replace('Bearer ', ''),
  };
}

/**
 * Answers the requests of every axios instance created afterwards.
 *
 * `initialReplies` maps a route to a body, a `reply…()` value, or a function of
 * `{ body, params, query, token }` that returns either.
 */
export function mockApi(initialReplies = {}) {
  const replies = { ...initialReplies };
  const requests = [];
  let isReachable = true;

  async function getReply(request) {
    const routes = Object.keys(replies);
    const exactRoute = `${request.method} ${request.path}`;
    for (const route of routes.includes(exactRoute) ? [exactRoute] : routes) {
      const params = matchRoute(route, request.method, request.path);
      if (params) {
        const reply = replies[route];
        return typeof reply === 'function'
          ? reply({ ...request, params })
          : reply;
      }
    }
    return replyWithError(404, 'not_found', `No reply for ${exactRoute}.`);
  }

  axios.defaults.adapter = async config => {
    const request = parseRequest(config);
    requests.push(request);
    const reply = isReachable ? await getReply(request) : replyOffline();
    if (reply instanceof Failure) {
      throw new AxiosError('Failed', reply.code, config, null, reply.response);
    }
    return { status: 200, headers: {}, data: reply, config };
  };

  return {
    setReplies: newReplies => Object.assign(replies, newReplies),
    setReachable: value => {
      isReachable = value;
    },
    getRequests: route =>
      requests
        .map(request => ({
          ...request,
          params: matchRoute(route, request.method, request.path),
        }))
        .filter(request => request.params),
  };
}
