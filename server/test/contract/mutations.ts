import fc from 'fast-check';
import { encodeRequest } from './httpClient.js';

/** Stands for text that `JSON.stringify` and `URLSearchParams` cannot produce. */
const PLACEHOLDER = 'MUTATION_PLACEHOLDER';

const PROTOTYPE_KEYS = ['__proto__', 'constructor', 'prototype', 'toString', 'hasOwnProperty'];

const STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'a\udfffb',
  '👟'.repeat(20),
  '\u202e\u0301',
  'İß',
  'a\r\nb: c',
  '"',
  "' OR 1=1 --",
  'a" OR NEAR(* ^',
  '%_\\[',
  '../..',
  '<b>&',
  '=1+1',
  '$&',
  ',,',
  '0000-00-00',
  '9999-12-31',
  'x'.repeat(1000),
  'a '.repeat(50),
  ...PROTOTYPE_KEYS,
];

const NUMBERS = [
  '0',
  '-0',
  '-1',
  '0.5',
  '1e-320',
  '2147483648',
  '9007199254740993',
  '1e308',
  '1e999',
  '-1e999',
];

const JSON_STRUCTURES = [
  'null',
  'true',
  '[]',
  '{}',
  '[null]',
  '[[]]',
  '{"toString":1,"valueOf":1,"length":1e9}',
  '{"__proto__":{"isPolluted":true}}',
  '['.repeat(20_000) + ']'.repeat(20_000),
  `${'{"a":'.repeat(10_000)}1${'}'.repeat(10_000)}`,
  JSON.stringify(Array(10_000).fill('a')),
  JSON.stringify('x'.repeat(60_000)),
  JSON.stringify('x'.repeat(70_000)),
];

const INVALID_ENCODINGS = ['%', '%zz', '%c0%af', '%ed%a0%80', '%ff', '%2e%2e%2f', '..', 'NaN'];

const HEADERS = [
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=utf-16' },
  { 'Content-Type': 'application/json; charset=unknown' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': ';;' },
  { 'Content-Encoding': 'gzip' },
  { 'Content-Encoding': 'br' },
  { 'Content-Encoding': 'constructor' },
  { 'Idempotency-Key': 'x'.repeat(200) },
  { Authorization: 'Bearer \xff' },
  { Range: 'bytes=9-1' },
];

const string = fc.oneof(
  { arbitrary: fc.constantFrom(...STRINGS), weight: 4 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
  { arbitrary: fc.string(), weight: 1 },
);
const numberText = fc.constantFrom(...NUMBERS);
const scalarJson = fc.oneof(
  string.map(value => JSON.stringify(value)),
  numberText,
);
const json = fc.oneof(scalarJson, fc.constantFrom(...JSON_STRUCTURES));
const cursor = fc
  .oneof(
    scalarJson,
    fc.tuple(scalarJson, scalarJson).map(values => `[${values}]`),
    scalarJson.map(value => `{"scanFloorId":${value},"isMutual":true,"id":${value}}`),
  )
  .map(text => Buffer.from(text).toString('base64url'));
const urlText = fc.oneof(
  string.map(value => encodeURIComponent(value.toWellFormed())),
  numberText,
  fc.constantFrom(...INVALID_ENCODINGS),
);

/** The key path of `value` and of everything nested in it, each with its value. */
function listNodes(value, path) {
  const children = value && typeof value === 'object' ? Object.entries(value) : [];
  return [{ path, value }, ...children.flatMap(([key, child]) => listNodes(child, [...path, key]))];
}

function replaceAtPath(container, [key, ...remainingKeys], value) {
  const child = remainingKeys.length ? replaceAtPath(container[key], remainingKeys, value) : value;
  return Array.isArray(container) ? container.with(key, child) : { ...container, [key]: child };
}

function createRecord(kind, fields) {
  return fc.record({ kind: fc.constant(kind), ...fields });
}

function listBodyMutations(body) {
  const nodes = listNodes(body, ['body']);
  const selectPath = predicate =>
    fc.constantFrom(
      ['body'],
      ...nodes.filter(node => predicate(node.value)).map(node => node.path),
    );
  const anyPath = selectPath(() => true);
  const undeclaredPath = fc
    .tuple(
      selectPath(value => value?.constructor === Object),
      fc.constantFrom('undeclared', ...PROTOTYPE_KEYS),
    )
    .map(keys => keys.flat());
  return [
    createRecord('setJson', { path: anyPath, text: json }),
    createRecord('setJson', { path: undeclaredPath, text: json }),
    createRecord('setJson', {
      path: selectPath(value => typeof value === 'number'),
      text: numberText,
    }),
    createRecord('setValue', {
      path: selectPath(value => typeof value === 'string'),
      value: string,
    }),
    createRecord('setValue', { path: anyPath, value: fc.constant(undefined) }),
  ];
}

/** Generates descriptions of one change to `example`, for `applyMutation`. */
export function createMutationArbitrary({ queryNames }, { params = {}, body, payload }) {
  const mutations = [createRecord('setHeaders', { headers: fc.constantFrom(...HEADERS) })];
  for (const name of Object.keys(params)) {
    mutations.push(
      createRecord('setUrlText', { path: fc.constant(['params', name]), text: urlText }),
    );
  }
  for (const name of queryNames) {
    const repeatedKey = fc.constantFrom(`1&${name}=2`, `1&${name}[a]=2`, '1&__proto__=2');
    const text = fc.oneof(name === 'cursor' ? cursor : urlText, urlText, repeatedKey);
    mutations.push(createRecord('setUrlText', { path: fc.constant(['query', name]), text }));
  }
  if (body) {
    mutations.push(...listBodyMutations(body));
  }
  if (body || payload) {
    mutations.push(
      createRecord('corruptPayload', {
        offset: fc.nat(),
        byte: fc.option(fc.nat(255), { freq: 3 }),
      }),
    );
  }
  return fc.noBias(fc.oneof(...mutations));
}

/** Overwrites the byte at `offset`, or truncates there when `byte` is null. */
function corruptPayload(payload, { offset, byte }) {
  const bytes = Buffer.from(payload);
  const index = offset % bytes.length;
  return byte === null ? bytes.subarray(0, index) : bytes.fill(byte, index, index + 1);
}

/** Returns the argument of `sendRequest`. */
export function applyMutation(operation, example, mutation) {
  const { kind, path, text } = mutation;
  const value = kind === 'setValue' ? mutation.value : PLACEHOLDER;
  const request = encodeRequest(operation, path ? replaceAtPath(example, path, value) : example);
  switch (kind) {
    case 'setJson':
      return { ...request, payload: request.payload.replace(`"${PLACEHOLDER}"`, () => text) };
    case 'setUrlText':
      return { ...request, path: request.path.replace(PLACEHOLDER, () => text) };
    case 'setHeaders':
      return { ...request, headers: { ...request.headers, ...mutation.headers } };
    case 'corruptPayload':
      return { ...request, payload: corruptPayload(request.payload, mutation) };
    default:
      return request;
  }
}
