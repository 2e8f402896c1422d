import type { paths } from '../../src/services/api/schema';
import type { ErrorResponse } from '../../src/services/api/types';

type Method = 'get' | 'post' | 'put' | 'delete';

type SuccessBody<Responses> = Responses[keyof Responses &
  (200 | 201 | 202 | 204)] extends {
  content: { 'application/json': infer Body };
}
  ? Body
  : unknown;

/** Each operation of the OpenAPI schema as `METHOD /path`, paired with its success body. */
type Operation = {
  [Path in keyof paths]: {
    [Verb in Method]: paths[Path][Verb] extends { responses: infer Responses }
      ? { route: `${Uppercase<Verb>} ${Path}`; body: SuccessBody<Responses> }
      : never;
  }[Method];
}[keyof paths];

export type Route = Operation['route'];
export type ResponseBody<Name extends Route> = Extract<
  Operation,
  { route: Name }
>['body'];

export interface FakeRequest {
  path: string;
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
  /** The parsed JSON, or the FormData. */
  body: unknown;
}

/** A canned body, or a function that returns one or throws a `Refusal`. */
export type Responder<Name extends Route> =
  | ResponseBody<Name>
  | ((
      request: FakeRequest,
    ) => ResponseBody<Name> | Promise<ResponseBody<Name>>);

export type Responders = { [Name in Route]?: Responder<Name> };

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorResponse['code'],
    readonly headers: Record<string, string> = {},
  ) {
    super(`refused with ${status} ${code}`);
  }
}
