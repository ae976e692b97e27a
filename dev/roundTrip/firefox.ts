import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import * as v from 'valibot';
import { findProgram, type Browser } from './browser';

/** No host name resolves, so no background request leaves the machine. */
const OFFLINE_PREFERENCES = {
  'network.dns.disabled': true,
  'network.trr.mode': 5,
  'network.proxy.type': 0,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
};

// These are the functions behind "Import from a File" and "Export Passwords" in about:logins.
const IMPORT_SCRIPT = `
  const { LoginCSVImport } = ChromeUtils.importESModule('resource://gre/modules/LoginCSVImport.sys.mjs');
  return LoginCSVImport.importFromCSV(arguments[0]).then(() => null);`;
const EXPORT_SCRIPT = `
  const { LoginExport } = ChromeUtils.importESModule('resource://gre/modules/LoginExport.sys.mjs');
  return LoginExport.exportAsCSV(arguments[0]).then(() => null);`;

const sessionSchema = v.object({
  value: v.object({ sessionId: v.string(), capabilities: v.object({ browserVersion: v.string() }) }),
});

async function sendCommand(url: string, body: object, method = 'POST'): Promise<unknown> {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`WebDriver ${method} ${url} failed: ${await response.text()}`);
  return response.json();
}

/** Returns the origin that geckodriver prints when it is ready. */
async function readDriverOrigin(output: NodeJS.ReadableStream): Promise<string> {
  for await (const line of createInterface(output)) {
    const address = /Listening on (\S+)/.exec(line)?.[1];
    if (address) return `http://${address}`;
  }
  throw new Error('geckodriver exited before it listened');
}

/** geckodriver creates the profile, and removes it when the session ends. */
export async function launchFirefox(): Promise<Browser> {
  const binary = findProgram('FIREFOX_PATH', 'firefox', 'firefox-esr');
  const driverPath = findProgram('GECKODRIVER_PATH', 'geckodriver');
  const driver = spawn(driverPath, ['--port', '0', '--allow-system-access'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  try {
    const origin = await readDriverOrigin(driver.stdout);
    driver.stdout.resume();
    const options = { binary, args: ['-headless'], prefs: OFFLINE_PREFERENCES };
    const response = await sendCommand(`${origin}/session`, {
      capabilities: { alwaysMatch: { 'moz:firefoxOptions': options } },
    });
    const { sessionId, capabilities } = v.parse(sessionSchema, response).value;
    const sessionUrl = `${origin}/session/${sessionId}`;
    await sendCommand(`${sessionUrl}/moz/context`, { context: 'chrome' });
    const runScript = async (script: string, filePath: string): Promise<void> => {
      await sendCommand(`${sessionUrl}/execute/sync`, { script, args: [filePath] });
    };
    return {
      version: capabilities.browserVersion,
      importPasswords: (filePath) => runScript(IMPORT_SCRIPT, filePath),
      exportPasswords: (filePath) => runScript(EXPORT_SCRIPT, filePath),
      async close() {
        await sendCommand(sessionUrl, {}, 'DELETE').finally(() => driver.kill());
      },
    };
  } catch (error) {
    driver.kill();
    throw error;
  }
}
