import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { paths } from '@/api/schema';
import type { Schemas } from '@/api/types';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type ResponseBody<Response> = Response extends { content: infer Content }
  ? Content[keyof Content]
  : undefined;

type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? ResponseBody<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

export type RecordedRequest = {
  url: string;
  body: unknown;
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
};

type ReplyOptions = { delayMs?: number; isOnce?: boolean };

type Reply = { status: number; data: unknown } | { errorCode: string };

type Handler = ReplyOptions & {
  method: Method;
  path: string;
  buildReply: (request: RecordedRequest) => Reply;
};

function matchesPath(pathTemplate: string, url: string): boolean {
  return new RegExp(`^${pathTemplate.replace(/\{[^}]+\}/g, '[^/]+')}$`).test(url);
}

/** Answers the API client with canned JSON typed from the OpenAPI schema. The newest matching handler wins. */
class StandInServer {
  private handlers: Handler[] = [];
  private requests: (RecordedRequest & { method?: string })[] = [];

  reset() {
    this.handlers = [];
    this.requests = [];
  }

  reply<M extends Method, Path extends keyof paths>(
    method: M,
    path: Path,
    body: SuccessBody<paths[Path][M]> | ((request: RecordedRequest) => SuccessBody<paths[Path][M]>),
    options?: ReplyOptions,
  ) {
    const buildReply = (request: RecordedRequest) => ({
      status: 200,
      data: body instanceof Function ? body(request) : body,
    });
    this.handlers.unshift({ method, path, buildReply, ...options });
  }

  replyWithError(
    method: Method,
    path: keyof paths,
    status = 500,
    error: Partial<Schemas['ErrorResponse']> = {},
    options?: ReplyOptions,
  ) {
    const data = { code: 'internal_error', message: 'Stand-in failure.', ...error };
    this.handlers.unshift({ method, path, buildReply: () => ({ status, data }), ...options });
  }

  replyWithLimitReached(path: keyof paths, counter: Schemas['UsageCounter']) {
    this.replyWithError('post', path, 402, { code: 'limit_reached', counter });
  }

  dropConnection(method: Method, path: keyof paths, options?: ReplyOptions) {
    this.handlers.unshift({
      method,
      path,
      buildReply: () => ({ errorCode: AxiosError.ERR_NETWORK }),
      ...options,
    });
  }

  getRequests(method: Method, path: keyof paths): RecordedRequest[] {
    return this.requests.filter((request) => request.method === method && matchesPath(path, request.url));
  }

  /** The axios adapter. A request with no handler fails like a dropped connection. */
  handleRequest = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const { method, url = '', params = {}, headers, data, timeout = Infinity } = config;
    const request = {
      method,
      url,
      params,
      headers: headers.toJSON(),
      body: typeof data === 'string' ? JSON.parse(data) : data,
    };
    this.requests.push(request);

    const handler = this.handlers.find(
      (candidate) => candidate.method === method && matchesPath(candidate.path, url),
    );
    if (!handler) throw new AxiosError(`No handler for ${method} ${url}.`, AxiosError.ERR_NETWORK, config);
    if (handler.isOnce) this.handlers.splice(this.handlers.indexOf(handler), 1);

    const { delayMs = 0 } = handler;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, timeout)));
    const reply = delayMs >= timeout ? { errorCode: AxiosError.ETIMEDOUT } : handler.buildReply(request);
    if ('errorCode' in reply) throw new AxiosError('No reply.', reply.errorCode, config);

    const response = { ...reply, statusText: '', headers: {}, config };
    if (reply.status >= 400) throw new AxiosError('Error reply.', undefined, config, undefined, response);
    return response;
  };
}

export const server = new StandInServer();
