import type { FakeAdapters } from '../../test/fakes/createFakeDevice';
import type { Driver } from './scenario';

export const waitForever = (): Promise<never> => new Promise(() => undefined);

export const openTab = (driver: Driver, name: string): Promise<void> => driver.pressControl('tab', name);

/** Searches first, because the list mounts only the rows near the screen. */
export async function openCredential(driver: Driver, name: string): Promise<void> {
  await driver.typeText('Search', name);
  await driver.pressButton(`${name},`);
}

export async function openDetail(driver: Driver, name: string): Promise<void> {
  await openCredential(driver, name);
  await driver.pressButton('Details');
}

export async function copyNewPassword(driver: Driver, name: string): Promise<void> {
  await openCredential(driver, name);
  await driver.pressButton('Copy & Open site');
  await driver.waitForText('Clears in 60 s');
}

/** Completes `responseCount` of the held breach responses, one every 150 ms of the device's clock. */
export async function releaseResponses(
  { breachSource, clock }: FakeAdapters,
  responseCount: number,
): Promise<void> {
  for (let releasedCount = 0; releasedCount < responseCount; releasedCount += 1) {
    while (breachSource.getHeldCount() === 0) await new Promise((resolve) => setTimeout(resolve));
    clock.advanceTime(150);
    breachSource.releaseNextResponse();
  }
}
