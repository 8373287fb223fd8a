import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import type { Identity } from '@floorcall/domain/users/types';

import { RemoteClient } from '../../../dev/backend/RemoteClient';
import { getLocalAddress, PROJECT_ID } from '../../../dev/emulatorConfig';
import { TEST_PASSWORD } from '../../../dev/testLogins';
import { revokeAppleAuthorization } from '../../../src/services/firebase/revokeAppleAuthorization';
import type { SocialCredential } from '../../../src/services/socialSignIn';
import { createAccount, createUniqueEmail } from '../../support/room';

let client: RemoteClient;

beforeEach(() => {
  client = new RemoteClient();
});
afterEach(() => client.close());

function createAppleCredential(claims: object = {}): SocialCredential {
  const defaults = { sub: randomUUID(), email: createUniqueEmail(), email_verified: true };
  return { provider: 'apple', idToken: JSON.stringify({ ...defaults, ...claims }) };
}

function waitForIdentity() {
  return new Promise<Identity>((resolve) => {
    client.services.auth.onIdentityChanged((identity) => identity && resolve(identity));
  });
}

async function readTokenName() {
  return (await client.handles.auth.currentUser?.getIdTokenResult())?.claims.name;
}

describe('createAccount', () => {
  const fields = { displayName: 'Robin Vale', password: TEST_PASSWORD };

  it('puts the name in the token', async () => {
    await client.services.auth.createAccount({ ...fields, email: createUniqueEmail() });

    expect(await readTokenName()).toBe('Robin Vale');
  });

  it('reports the new identity only once it has its name', async () => {
    const firstIdentity = waitForIdentity();

    await client.services.auth.createAccount({ ...fields, email: createUniqueEmail() });

    expect(await firstIdentity).toMatchObject({ displayName: 'Robin Vale' });
  });

  it('rejects an email that has an account', async () => {
    const { email } = await createAccount(client);

    await expect(client.services.auth.createAccount({ ...fields, email })).rejects.toMatchObject({
      code: 'emailInUse',
    });
  });
});

describe('signInWithPassword', () => {
  it('answers an unknown email as it does a wrong password', async () => {
    await expect(client.signIn(createUniqueEmail())).rejects.toMatchObject({
      code: 'credentialsRejected',
    });
  });
});

describe('signInWithSocialCredential', () => {
  it('keeps the name that Apple gives only the first time', async () => {
    const { auth } = client.services;
    const credential = createAppleCredential();
    await auth.signInWithSocialCredential({ ...credential, displayName: 'Sam Okafor' });
    await auth.signOut();

    await auth.signInWithSocialCredential(credential);

    expect(await readTokenName()).toBe('Sam Okafor');
  });

  it('reports an email that belongs to another sign-in method', async () => {
    const { email } = await createAccount(client);
    const credential = createAppleCredential({ email, email_verified: false });

    await expect(client.services.auth.signInWithSocialCredential(credential)).rejects.toMatchObject(
      { code: 'otherSignInMethod' },
    );
  });
});

describe('sendPasswordReset', () => {
  it('sends a link to the account’s address', async () => {
    const { email } = await createAccount(client);
    const { host, ports } = getLocalAddress();

    await client.services.auth.sendPasswordReset(email);

    const outbox = await fetch(
      `http://${host}:${ports.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
    );
    expect((await outbox.json()).oobCodes).toContainEqual(
      expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
    );
  });

  it('does not reveal that an address has no account', async () => {
    await expect(
      client.services.auth.sendPasswordReset(createUniqueEmail()),
    ).resolves.toBeUndefined();
  });
});

describe('re-authentication', () => {
  it('rejects a wrong password', async () => {
    await createAccount(client);

    await expect(client.services.auth.reauthenticateWithPassword('wrong')).rejects.toMatchObject({
      code: 'passwordIncorrect',
    });
  });

  it('rejects another person’s social account', async () => {
    const { auth } = client.services;
    await auth.signInWithSocialCredential(createAppleCredential());

    await expect(
      auth.reauthenticateWithSocialCredential(createAppleCredential()),
    ).rejects.toMatchObject({ code: 'accountMismatch' });
  });
});

// The Auth emulator has no `accounts:revokeToken`, so a local server stands in for it.
describe('revokeAppleAuthorization', () => {
  async function revokeAgainstServer(statusCode: number) {
    let receivedRequest: object | undefined;
    const server = createServer(async (request, response) => {
      receivedRequest = { url: request.url, headers: request.headers, body: await json(request) };
      response.writeHead(statusCode, { Connection: 'close' }).end();
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const apiHost = `127.0.0.1:${(server.address() as AddressInfo).port}`;
    const isRevoked = await revokeAppleAuthorization(
      { apiScheme: 'http', apiHost, apiKey: 'key' },
      'id-token',
      { code: 'apple-code', bundleIdentifier: 'app.floorcall' },
    );
    server.close();
    return { isRevoked, receivedRequest };
  }

  it('sends the authorization code with the app’s bundle identifier', async () => {
    expect(await revokeAgainstServer(200)).toMatchObject({
      isRevoked: true,
      receivedRequest: {
        url: '/v2/accounts:revokeToken?key=key',
        headers: { 'x-ios-bundle-identifier': 'app.floorcall' },
        body: { providerId: 'apple.com', tokenType: 'CODE', token: 'apple-code' },
      },
    });
  });

  it('resolves to false when it is refused', async () => {
    expect(await revokeAgainstServer(400)).toMatchObject({ isRevoked: false });
  });
});
