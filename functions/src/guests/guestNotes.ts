import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Guest, GuestNote } from '@floorcall/domain/guests/types';

import type { VenueContext, VenueWriteContext } from '../pipeline/context';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;

function getKey({ dependencies }: VenueContext, keyVersion: number): Buffer {
  const key = dependencies.getNoteKeys()[keyVersion - 1];
  if (!key) throw new Error(`note key with keyVersion ${keyVersion} is not configured`);
  return key;
}

/** The guest's id is authenticated data, so a note copied to another guest does not decrypt. */
function encryptNote(context: VenueContext, guestId: string, text: string): GuestNote {
  const keyVersion = context.dependencies.getNoteKeys().length;
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, getKey(context, keyVersion), iv).setAAD(
    Buffer.from(guestId),
  );
  const ciphertext = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
  return {
    id: guestId,
    keyVersion,
    iv: iv.toString('base64'),
    authTag: cipher.getAuthTag().toString('base64'),
    ciphertext: ciphertext.toString('base64'),
  };
}

function decryptNote(context: VenueContext, note: GuestNote): string {
  const decipher = createDecipheriv(
    ALGORITHM,
    getKey(context, note.keyVersion),
    Buffer.from(note.iv, 'base64'),
  )
    .setAAD(Buffer.from(note.id))
    .setAuthTag(Buffer.from(note.authTag, 'base64'));
  return Buffer.concat([decipher.update(note.ciphertext, 'base64'), decipher.final()]).toString(
    'utf8',
  );
}

/** Returns an empty string for a guest without a note. */
export async function loadPrivateNote(context: VenueContext, guestId: string): Promise<string> {
  const note = await context.reader.get(context.refs.guestNotes.doc(guestId));
  return note ? decryptNote(context, note) : '';
}

/** An empty `text` deletes the note. The caller saves the returned guest. */
export function setPrivateNote(context: VenueWriteContext, guest: Guest, text: string): Guest {
  const noteRef = context.refs.guestNotes.doc(guest.id);
  if (text !== '') context.writes.set(noteRef, encryptNote(context, guest.id, text));
  else if (guest.hasPrivateNote) context.writes.delete(noteRef);
  return { ...guest, hasPrivateNote: text !== '' };
}
