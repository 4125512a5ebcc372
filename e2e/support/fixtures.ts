import { test as baseTest, expect, type BrowserContextOptions } from '@playwright/test';
import { createCentre, type Centre, type User } from './centre';
import { createPhone, type Phone } from './phone';
import { startServer, type Server } from './server';
import { createWeb, type Web } from './web';

export { expect };

/** Tuesday, 08:00 in Madrid. Each test starts with the server and its phones frozen here. */
export const START_TIME = '2027-01-12T08:00:00+01:00';

interface TestFixtures {
  phones: Phone[];
  /** Moves the clock of the server and of every open phone, and runs the server's jobs. */
  setClock: (time: string) => Promise<void>;
  centre: Centre;
  /** Marta Vidal, who is also an administrator. */
  pharmacist: User;
  /** Carmen Ortega: activated, consented and linked to `pharmacist`. */
  patient: User;
  addPhone: (options?: BrowserContextOptions) => Promise<Phone>;
  addWeb: (options?: BrowserContextOptions) => Promise<Web>;
  phone: Phone;
  web: Web;
}

export const test = baseTest.extend<TestFixtures, { server: Server }>({
  server: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
      expect(server.confidentialLogLines, "the server's log").toEqual([]);
    },
    { scope: 'worker' },
  ],

  phones: async ({}, provide) => {
    const phones: Phone[] = [];
    await provide(phones);
    await Promise.all(phones.map(phone => phone.page.context().close()));
  },

  setClock: async ({ server, phones }, provide) => {
    await provide(async time => {
      await server.api.put('/dev/clock', { now: time, isFrozen: true });
      const openPhones = phones.filter(
        phone => !phone.page.isClosed() && phone.page.url() !== 'about:blank',
      );
      await Promise.all(openPhones.map(phone => phone.runCommand('refreshClock')));
    });
  },

  centre: async ({ server, setClock }, provide) => {
    await setClock(START_TIME);
    await provide(await createCentre(server));
  },
  pharmacist: ({ centre }, provide) => provide(centre.pharmacist),
  patient: async ({ centre }, provide) => provide(await centre.createPatient()),

  addPhone: async ({ browser, server, phones }, provide) => {
    await provide(async options => {
      const phone = await createPhone(browser, server.url, options);
      phones.push(phone);
      return phone;
    });
  },
  addWeb: async ({ browser, server }, provide) => {
    const webClients: Web[] = [];
    await provide(async options => {
      const web = await createWeb(browser, server.url, options);
      webClients.push(web);
      return web;
    });
    await Promise.all(webClients.map(web => web.page.context().close()));
  },
  phone: async ({ addPhone }, provide) => provide(await addPhone()),
  web: async ({ addWeb }, provide) => provide(await addWeb()),
});
