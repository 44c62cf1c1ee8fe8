import { accountExamples } from './accountExamples.js';
import { collectionExamples } from './collectionExamples.js';
import { socialExamples } from './socialExamples.js';
import { tradingExamples } from './tradingExamples.js';
import { webhookExamples } from './webhookExamples.js';

/**
 * By operationId, a function from the fixture to one valid request. It creates whatever the request
 * consumes, so it can be called repeatedly and in any order. All fields of its result are optional:
 *
 * - `params`, `query`, `body`, `headers`, and `payload` for a body that is not JSON.
 * - `signPayload`: returns the headers that authenticate a webhook's payload.
 * - `caller`: defaults to the fixture's `owner`, `authenticator` or nobody, by `x-access`.
 * - `deniedMembers`: traders who must be refused. With `params`, defaults to the `outsider`.
 */
export const examples = {
  ...accountExamples,
  ...collectionExamples,
  ...socialExamples,
  ...tradingExamples,
  ...webhookExamples,
};

export async function createExample(fixture, { id, access }) {
  const { owner, authenticator, outsider } = fixture;
  const example = await examples[id](fixture);
  return {
    caller: { session: owner, trader: owner, authenticator }[access],
    deniedMembers: example.params ? [outsider] : [],
    ...example,
  };
}
