import { errorStatuses, type ErrorCode } from '@yuzhny-stol/contract';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { http } from '@/core/api/http';

export interface Reply {
  status?: number;
  data?: unknown;
  headers?: Record<string, string>;
}
type Responder = (call: InternalAxiosRequestConfig) => Reply | Promise<Reply>;

/** Answers the app's calls in place of the network. Returns them, as they come. */
export function fakeServer(respond: Responder): InternalAxiosRequestConfig[] {
  const calls: InternalAxiosRequestConfig[] = [];
  http.defaults.adapter = async (config) => {
    calls.push(config);
    const { status = 200, data = {}, headers = {} } = await respond(config);
    return { status, statusText: '', data, headers, config };
  };
  return calls;
}

export function refusal(code: ErrorCode, details?: object): Reply {
  return { status: errorStatuses[code], data: { code, message: code, details } };
}

export function dropConnection(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}
