import type { Login, Server, UserApi } from './server';

export interface User extends Login {
  id: string;
  userId: string;
  name: string;
  api: UserApi;
}

/** Creates an approved centre with one pharmacist. Options are those of server/dev/factories.ts. */
export async function createCentre(server: Server) {
  const { id } = await server.api.post('/dev/centres');

  async function createUser(collection: string, options: object): Promise<User> {
    const user = await server.api.post(`/dev/centres/${id}/${collection}`, options);
    return { ...user, api: server.createApi(user) };
  }

  const pharmacist = await createUser('professionals', { isAdministrator: true });
  const careTeam = [pharmacist.id];

  return {
    id: id as string,
    pharmacist,
    createProfessional: (options = {}) => createUser('professionals', options),
    createPatient: (options = {}) => createUser('patients', { careTeam, ...options }),
    createUnactivatedPatient: (
      options = {},
    ): Promise<{ id: string; name: string; birthDate: string; code: string }> =>
      server.api.post(`/dev/centres/${id}/unactivated-patients`, { careTeam, ...options }),
  };
}

export type Centre = Awaited<ReturnType<typeof createCentre>>;
