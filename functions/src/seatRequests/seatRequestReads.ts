import { DomainError } from '@floorcall/domain/errors/DomainError';
import type { SeatRequest } from '@floorcall/domain/seatRequests/types';

import type { VenueContext } from '../pipeline/context';

export function createRequestNotFoundError(requestId: string): DomainError {
  return new DomainError('seatRequestNotFound', `requestId ${requestId} does not exist`);
}

export async function loadSeatRequest(
  { reader, refs }: VenueContext,
  requestId: string,
): Promise<SeatRequest> {
  const request = await reader.get(refs.seatRequests.doc(requestId));
  if (!request) throw createRequestNotFoundError(requestId);
  return request;
}
