import type { operations, paths } from './generated/types';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that define an operation for `M`. */
export type PathOf<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type JsonContent<Value> = { content: { 'application/json': Value } };

type BodyOption<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : Operation extends { requestBody: object }
    ? { body: FormData; onProgress?(fraction: number): void }
    : { body?: never };

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type Options<Operation> = ParameterOptions<Operation> & BodyOption<Operation>;

/** The options argument may be omitted when the operation requires none of its fields. */
export type RequestArguments<Operation> =
  Record<never, never> extends Options<Operation>
    ? [options?: Options<Operation>]
    : [options: Options<Operation>];

type ResponseBody<Response> =
  Response extends JsonContent<infer Body>
    ? Body
    : Response extends { content: object }
      ? string
      : void;

export type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? ResponseBody<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export type BodyOf<Id extends keyof operations> = BodyOption<operations[Id]>['body'];

export type QueryOf<Id extends keyof operations> = NonNullable<
  operations[Id]['parameters']['query']
>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
