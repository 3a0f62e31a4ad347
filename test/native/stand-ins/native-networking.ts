import { Buffer } from 'node:buffer';

import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import ReactNativeFormData from 'react-native/Libraries/Network/FormData';
import ReactNativeXMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

import { device } from './device';
import { ConnectionError, sendRequest } from './network';

// This replaces only the native module, so axios and React Native's JavaScript networking both run.

const BOUNDARY = 'native-boundary';

interface NativePart {
  headers: HeadersInit;
  string?: string;
  uri?: string;
}

interface NativeRequest {
  method: string;
  url: string;
  headers: HeadersInit;
  data: { string?: string; formData?: NativePart[] };
  responseType: 'text' | 'base64';
}

function encodePart({ headers, string, uri = '' }: NativePart) {
  const content = string === undefined ? device.files.get(uri) : Buffer.from(string);
  if (!content) throw new Error(`Could not retrieve a file for uri ${uri}.`);
  const headerLines = [...new Headers(headers)].map(([name, value]) => `${name}: ${value}\r\n`);
  return Buffer.concat([
    Buffer.from(`--${BOUNDARY}\r\n${headerLines.join('')}\r\n`),
    content,
    Buffer.from('\r\n'),
  ]);
}

function buildRequest({ method, url, data, ...nativeRequest }: NativeRequest) {
  const headers = new Headers(nativeRequest.headers);
  if (!data.formData) return new Request(url, { method, headers, body: data.string });

  // Android passes an explicit Content-Type to OkHttp's multipart builder, which rejects other types.
  const contentType = headers.get('Content-Type') ?? 'multipart/form-data';
  if (Platform.OS === 'android' && !contentType.startsWith('multipart/')) {
    throw new Error(`multipart != ${contentType}`);
  }
  headers.set('Content-Type', `multipart/form-data; boundary=${BOUNDARY}`);
  const body = Buffer.concat([
    ...data.formData.map(encodePart),
    Buffer.from(`--${BOUNDARY}--\r\n`),
  ]);
  return new Request(url, { method, headers, body });
}

async function performRequest(requestId: number, nativeRequest: NativeRequest) {
  // The JavaScript side learns `requestId` only after the native call returns.
  await Promise.resolve();
  try {
    const response = await sendRequest(buildRequest(nativeRequest));
    const encoding = nativeRequest.responseType === 'base64' ? 'base64' : 'utf8';
    const body = Buffer.from(await response.arrayBuffer()).toString(encoding);
    const headers = Object.fromEntries(response.headers);
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, response.status, headers]);
    DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, body]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, '', false]);
  } catch (error) {
    // axios reduces every native failure to "Network Error", which hides an unexpected cause.
    if (!(error instanceof ConnectionError)) console.error(error);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, String(error), false]);
  }
}

let nextIosRequestId = 1;

function sendIosRequest(request: NativeRequest, onCreated: (requestId: number) => void) {
  const requestId = nextIosRequestId++;
  onCreated(requestId);
  void performRequest(requestId, request);
}

function sendAndroidRequest(method, url, requestId, headers, data, responseType) {
  void performRequest(requestId, { method, url, headers, data, responseType });
}

export function installNativeNetworking() {
  Object.assign(globalThis, {
    FormData: ReactNativeFormData,
    XMLHttpRequest: ReactNativeXMLHttpRequest,
  });
  NativeModules.Networking.sendRequest =
    Platform.OS === 'ios' ? sendIosRequest : sendAndroidRequest;
}
