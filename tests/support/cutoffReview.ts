import { getLocalAddress, PROJECT_ID } from '../../dev/emulatorConfig';

/**
 * Leaves a guest's document as the 06:00 cutoff does. A screen test cannot set the server's clock,
 * so this writes through the emulator's REST API, whose `owner` token bypasses the rules.
 */
export async function flagForCutoffReview(venueId: string, guestId: string) {
  const { host, ports } = getLocalAddress();
  const fields = {
    needsCutoffReview: { booleanValue: true },
    openAttendance: { nullValue: null },
  };
  const path = `projects/${PROJECT_ID}/databases/(default)/documents/venues/${venueId}/guests/${guestId}`;
  const query = Object.keys(fields).map((fieldName) => `updateMask.fieldPaths=${fieldName}`);
  const response = await fetch(`http://${host}:${ports.firestore}/v1/${path}?${query.join('&')}`, {
    method: 'PATCH',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ fields }),
  });
  if (!response.ok) throw new Error(`PATCH ${path} failed with status ${response.status}`);
}
