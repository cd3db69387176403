import { onlineManager } from '@tanstack/react-query';
import {
  errorBodySchema,
  errorStatuses,
  SPREADSHEET_TYPE,
  spreadsheetFile,
  type Endpoint,
  type EndpointInput,
  type EndpointResult,
} from '@yuzhny-stol/contract';
import { AxiosError, isAxiosError, isCancel, type AxiosResponse } from 'axios';
import { ApiError } from './api-error';
import { recheckConnection } from './connection';
import { http } from './http';
import { setClockByReply } from './server-clock';

interface CallOptions {
  signal?: AbortSignal;
  /** In milliseconds, for a call that needs longer than most. */
  timeout?: number;
}

interface Conditional<Answer> {
  /** An earlier answer whose `version` is its ETag. It is returned again while it holds. */
  known?: Answer & { version: string };
}

export type CallInput<E extends Endpoint> = EndpointInput<E> &
  CallOptions &
  Conditional<EndpointResult<E>>;

interface CallParts extends CallOptions {
  params?: Record<string, string>;
  query?: object;
  headers?: Record<string, string>;
  body?: unknown;
}

function failWithoutReply(error: unknown): never {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  recheckConnection();
  throw new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
}

/** A download's reply comes as bytes, also when it holds an error in place of the file. */
function fileOrError({ data, headers }: AxiosResponse<ArrayBuffer>): unknown {
  const type = String(headers['content-type']);
  if (type === SPREADSHEET_TYPE) return new Uint8Array(data);
  return type.includes('json') ? JSON.parse(new TextDecoder().decode(data)) : undefined;
}

/** One HTTP exchange, with no thought for the session. Services call `send`. */
export async function request<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  accessToken?: string,
): Promise<EndpointResult<E>> {
  if (!onlineManager.isOnline()) throw new ApiError('offline');

  const { params = {}, query, headers, body, signal, timeout } = input as CallParts;
  const isDownload = endpoint.response === spreadsheetFile;
  const sentAt = Date.now();
  const reply = await http
    .request({
      method: endpoint.method,
      url: endpoint.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name] ?? '')),
      params: query,
      headers: {
        ...headers,
        'If-None-Match': input.known?.version,
        Authorization: accessToken && `Bearer ${accessToken}`,
      },
      data: body,
      responseType: isDownload ? 'arraybuffer' : undefined,
      signal,
      timeout,
    })
    .catch(failWithoutReply);
  setClockByReply(String(reply.headers.date), sentAt);
  if (reply.status === 304 && input.known) return input.known;
  if (isDownload) reply.data = fileOrError(reply);

  if (reply.status < 300 && typeof reply.data === 'object') return reply.data;

  const refusal = errorBodySchema.safeParse(reply.data).data;
  if (!refusal || refusal.code === 'unavailable') recheckConnection();
  // Anything but our own error came from a proxy or a Wi-Fi login page.
  throw refusal
    ? new ApiError(refusal.code, reply.status, refusal.details)
    : new ApiError('unavailable', errorStatuses.unavailable);
}
