import axios, { AxiosError, AxiosHeaders, type AxiosAdapter } from 'axios';
import type { Handler } from './router';
import type { HeaderMap } from './types';

interface AdapterOptions {
  /** Follow a redirect without the token, as React Native does on iOS. */
  dropTokenOnRedirect?: boolean;
}

export function axiosAdapter(
  handler: Handler,
  { dropTokenOnRedirect = false }: AdapterOptions = {},
): AxiosAdapter {
  return async config => {
    const sent = new AxiosHeaders(config.headers);
    const send = (url: string) => {
      const headers: HeaderMap = {};
      for (const [name, value] of Object.entries(sent.toJSON(true))) {
        headers[name] = String(value);
      }
      const { method = 'get', data: body, timeout } = config;
      return handler.handle({ method, url, headers, body, timeout });
    };

    const request = { responseURL: axios.getUri(config) };
    let reply = await send(request.responseURL);
    for (let hops = 0; reply.headers.location && hops < 5; hops++) {
      const target = new URL(reply.headers.location, request.responseURL);
      const leaves = target.origin !== new URL(request.responseURL).origin;
      if (dropTokenOnRedirect || leaves) {
        sent.delete('authorization');
      }
      request.responseURL = target.href;
      reply = await send(target.href);
    }

    if (reply.failure) {
      const [message, code] =
        reply.failure === 'timeout'
          ? [`timeout of ${config.timeout}ms exceeded`, AxiosError.ECONNABORTED]
          : ['Network Error', AxiosError.ERR_NETWORK];
      throw new AxiosError(message, code, config, request);
    }
    const { status, body: data } = reply;
    const headers = new AxiosHeaders(reply.headers);
    const response = { status, statusText: '', headers, data, config, request };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(
        `Request failed with status code ${status}`,
        status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE,
        config,
        request,
        response,
      );
    }
    return response;
  };
}
