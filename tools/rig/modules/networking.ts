import type { FakeRequest } from '../../fake-github/http/types';
import type { Phone } from '../phone';
import type { NativeModule, ToJavaScript } from './nativeModule';

const LATENCY_MS = 100;

type Body = { string?: string };

/** Requests go to the phone's fake server. No socket is opened. */
export function networking(phone: Phone, js: ToJavaScript): NativeModule {
  async function send(id: number, request: FakeRequest) {
    phone.requestsSent++;
    if (!phone.server) return;
    const { status, headers, body, failure } =
      await phone.server.handle(request);
    const emit = (event: string, ...values: unknown[]) =>
      js.emit(event, [id, ...values], LATENCY_MS);
    if (!failure) {
      emit('didReceiveNetworkResponse', status, headers, request.url);
      emit('didReceiveNetworkData', body);
    }
    emit('didCompleteNetworkResponse', failure, failure === 'timeout');
  }

  const sendRequest = {
    ios({ data, ...request }: FakeRequest & { data: Body }, onSent: number) {
      const id = phone.requestsSent + 1;
      js.callBack(onSent, id);
      return send(id, { ...request, body: data.string });
    },
    android: (
      method: string,
      url: string,
      id: number,
      headers: [string, string][],
      data: Body,
    ) =>
      send(id, {
        method,
        url,
        headers: Object.fromEntries(headers),
        body: data.string,
      }),
  }[phone.platform];

  return { methods: { sendRequest, abortRequest() {} } };
}
