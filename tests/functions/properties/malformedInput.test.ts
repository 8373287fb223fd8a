import fc from 'fast-check';

import { findInvariantViolations } from '../../support/invariants';
import {
  createOperationSamples,
  expireRecentSignIns,
  OPERATION_NAMES,
  sendOperation,
  sendRawRequest,
} from '../../support/operationSamples';
import { createSharedBackend } from '../../support/testBackend';

const SEED = Number(process.env.PROPERTY_SEED ?? 20270110);
const RUN_FACTOR = Number(process.env.PROPERTY_RUNS ?? 3);

const DEEP_ARRAY = JSON.parse('['.repeat(1000) + ']'.repeat(1000));
const DEEP_OBJECT = JSON.parse('{"a":'.repeat(1000) + '1' + '}'.repeat(1000));
const UNKNOWN_FIELD_NAMES = ['isAdmin', 'constructor', '__proto__', 'toString', 'a.b', ''];

/** Values that no field of the sample's type may accept. */
function getMalformedValues(fieldName: string, sampleValue: unknown) {
  const wrongTypes = ['7', 7, true, { toString: 1 }].filter(
    (value) => typeof value !== typeof sampleValue,
  );
  const malformedValues: unknown[] = [...wrongTypes, DEEP_ARRAY, DEEP_OBJECT];
  if (/Ids?$/.test(fieldName))
    malformedValues.push('a/b', '../guests/a', '__id__', '', 'x'.repeat(2000));
  else if (typeof sampleValue === 'string' && fieldName !== 'contentBase64')
    malformedValues.push('x'.repeat(100_000));
  if (typeof sampleValue === 'number') malformedValues.push(-1, 1.5, 1e300);
  if (Array.isArray(sampleValue))
    malformedValues.push([null], Array(5000).fill(sampleValue[0] ?? 'a'));
  return malformedValues;
}

/** Every copy of `sample` that has one malformed or unknown field, at any depth. */
function getMalformedCopies(sample: object, path = 'input'): { path: string; value: object }[] {
  const replaceField = (name: string, value: unknown) =>
    Array.isArray(sample)
      ? sample.with(Number(name), value)
      : Object.fromEntries([...Object.entries(sample), [name, value]]);
  const unknownFieldCopies = Array.isArray(sample)
    ? []
    : UNKNOWN_FIELD_NAMES.map((name) => ({
        path: `${path}.${name}`,
        value: replaceField(name, 1),
      }));
  const fieldCopies = Object.entries(sample).flatMap(([name, fieldValue]) =>
    [
      ...getMalformedValues(name, fieldValue).map((value) => ({ path: `${path}.${name}`, value })),
      ...(typeof fieldValue === 'object' && fieldValue
        ? getMalformedCopies(fieldValue, `${path}.${name}`)
        : []),
    ].map((copy) => ({ path: copy.path, value: replaceField(name, copy.value) })),
  );
  return [...unknownFieldCopies, ...fieldCopies];
}

const unusualTextArbitrary = fc.oneof(
  fc.constantFrom(
    '.',
    '..',
    '/',
    '__name__',
    'a.b[0]*~`',
    '%',
    '=SUM(A1)',
    '\ud800',
    '\0',
    '💥',
    'constructor',
    '9999-12-31',
    '0000-01-01',
    'missing',
  ),
  fc.string({ unit: 'binary', maxLength: 12 }),
);

const backend = createSharedBackend();
let samples: Awaited<ReturnType<typeof createOperationSamples>>;

beforeAll(async () => {
  samples = await createOperationSamples(backend);
  expireRecentSignIns(backend);
}, 180_000);

describe.each(OPERATION_NAMES)('%s', (name) => {
  it('refuses every malformed input before it reads or writes', async () => {
    const { input, caller } = samples.getSample(name);
    const copies = [
      ...getMalformedCopies(input),
      ...[null, 'text', 7, [], DEEP_ARRAY].map((value) => ({ path: 'input', value })),
    ];
    const usageBefore = backend.lastUsage;

    const outcomes = await Promise.all(
      copies.map(
        async ({ path, value }) => `${path}: ${await sendOperation(backend, caller, name, value)}`,
      ),
    );

    expect(outcomes.filter((outcome) => !outcome.endsWith(': invalidInput'))).toEqual([]);
    expect(backend.lastUsage).toBe(usageBefore);
  });

  it('never fails internally on unusual text', async () => {
    const { input, caller } = samples.getSample(name);
    const textFieldNames = Object.keys(input).filter(
      (fieldName) => typeof input[fieldName] === 'string',
    );
    const edits = textFieldNames.flatMap((fieldName) =>
      fc
        .sample(unusualTextArbitrary, { seed: SEED + name.length, numRuns: RUN_FACTOR })
        .map((text) => ({ [fieldName]: text })),
    );

    const outcomes = [];
    for (const edit of edits)
      outcomes.push({
        edit,
        outcome: await sendOperation(backend, caller, name, { ...input, ...edit }),
      });

    expect(outcomes.filter(({ outcome }) => outcome.startsWith('internal'))).toEqual([]);
  });
});

describe('the request around the input', () => {
  const request = {
    commandName: 'createOrganization',
    commandId: 'command-1',
    input: { name: 'Harbor' },
  };

  it.each(['dropTables', 'constructor', '__proto__', 'getServerTime'])(
    'is refused with the commandName %s',
    async (commandName) => {
      expect(
        await sendRawRequest(backend, samples.room.owner.identity, { ...request, commandName }),
      ).toBe('unknownOperation');
    },
  );

  it.each([
    null,
    undefined,
    'text',
    [],
    {},
    { ...request, commandId: 'a/b' },
    { ...request, role: 'owner' },
  ])('is refused when it is %j', async (data) => {
    expect(await sendRawRequest(backend, samples.room.owner.identity, data)).toBe('invalidInput');
  });
});

it('leaves the venue consistent', async () => {
  expect(await findInvariantViolations(backend, samples.room.venueId)).toEqual([]);
});
