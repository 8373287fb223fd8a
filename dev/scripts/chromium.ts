import which from 'which';

/** Playwright's launch options for the Chromium on PATH, or the one that `CHROMIUM_PATH` names. */
export function getChromiumOptions(): { executablePath: string; args: string[] } {
  const names = [
    String(process.env.CHROMIUM_PATH ?? 'chromium'),
    'chromium-browser',
    'google-chrome',
  ];
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  // Firestore probes a public URL after a transport error.
  return {
    executablePath,
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
  };
}
