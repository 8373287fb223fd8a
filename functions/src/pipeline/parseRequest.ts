import {
  commandSchemas,
  querySchemas,
  type CommandName,
  type QueryName,
} from '@floorcall/domain/api';
import { DomainError } from '@floorcall/domain/errors/DomainError';
import {
  createObjectSchema,
  createTextSchema,
  idSchema,
} from '@floorcall/domain/validation/fields';
import * as yup from 'yup';

/** An activity entry's id contains the commandId, and must itself pass `idSchema` in a cursor. */
const MAX_COMMAND_ID_LENGTH = 64;

const operationNameSchema = createTextSchema(64).required();

const commandRequestSchema = createObjectSchema({
  commandName: operationNameSchema,
  commandId: idSchema.max(MAX_COMMAND_ID_LENGTH),
  input: yup.mixed().required(),
});

const queryRequestSchema = createObjectSchema({
  queryName: operationNameSchema,
  input: yup.mixed().required(),
});

export interface CommandRequest {
  commandName: CommandName;
  commandId: string;
  input: object;
}

export interface QueryRequest {
  queryName: QueryName;
  input: object;
}

const MAX_REQUEST_DEPTH = 8;

/** yup throws on deep nesting and on a field named like an inherited one, such as `toString`. */
function assertPlainJson(value: unknown, depth = 0): void {
  if (typeof value !== 'object' || value === null) return;
  const hasInheritedName = Object.keys(value).some((name) => name in Object.prototype);
  if (depth > MAX_REQUEST_DEPTH || hasInheritedName) {
    throw new DomainError(
      'invalidInput',
      `request has a reserved field name or a depth over ${MAX_REQUEST_DEPTH}`,
      {
        path: 'input',
        userMessage: 'That isn’t a valid request.',
      },
    );
  }
  for (const child of Object.values(value)) assertPlainJson(child, depth + 1);
}

function validateValue<Value>(
  schema: { validateSync(value: unknown): Value },
  value: unknown,
): Value {
  try {
    return schema.validateSync(value);
  } catch (error) {
    if (!(error instanceof yup.ValidationError)) throw error;
    const path = error.path || 'input';
    throw new DomainError('invalidInput', `${path} failed the ${error.type} check`, {
      path,
      userMessage: error.message,
    });
  }
}

function parseOperationName<Name extends string>(
  schemas: Record<Name, unknown>,
  name: string,
): Name {
  if (Object.hasOwn(schemas, name)) return name as Name;
  throw new DomainError('unknownOperation', `operation ${name} is not registered`);
}

export function parseCommandRequest(data: unknown): CommandRequest {
  assertPlainJson(data);
  const request = validateValue(commandRequestSchema, data);
  const commandName = parseOperationName(commandSchemas, request.commandName);
  const input = validateValue<object>(commandSchemas[commandName], request.input);
  return { commandName, commandId: request.commandId, input };
}

export function parseQueryRequest(data: unknown): QueryRequest {
  assertPlainJson(data);
  const request = validateValue(queryRequestSchema, data);
  const queryName = parseOperationName(querySchemas, request.queryName);
  return { queryName, input: validateValue<object>(querySchemas[queryName], request.input) };
}
