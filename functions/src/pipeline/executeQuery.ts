import type { Identity } from '@floorcall/domain/users/types';

import type { Dependencies } from '../dependencies';
import { queryRegistry } from '../registry';

import { authorizeRequest } from './authorize';
import { createContext, type CallerScope, type Context } from './context';
import type { UntypedDefinition } from './definitions';
import { parseQueryRequest } from './parseRequest';

/** Validates, authorizes and answers one query. */
export async function executeQuery(
  dependencies: Dependencies,
  caller: Identity,
  data: unknown,
): Promise<object> {
  const { queryName, input } = parseQueryRequest(data);
  const definition: UntypedDefinition<Context & CallerScope, object> = queryRegistry[queryName];
  const context = { ...createContext(dependencies, caller.userId), caller };
  try {
    return await definition.execute(await authorizeRequest(context, definition, input), input);
  } finally {
    dependencies.logger.recordUsage(queryName, context.usage);
  }
}
