import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { useApi } from '../sync/hooks';
import { useStoredValue } from '../sync/useStoredValue';
import { DEVICES_QUERY_KEY, type SignedInDevice } from './account';

const sessionIdsSchema = z.array(z.string());

interface OlderPhones {
  phones: SignedInDevice[];
  keepPhone: (sessionId: string) => Promise<void>;
}

/** A newer phone is left out, so that the old one never offers to sign out its replacement. */
function filterOlderPhones(devices: SignedInDevice[]): SignedInDevice[] {
  const signedInAt = devices.find(device => device.isCurrent)?.createdAt ?? '';
  return devices.filter(
    ({ client, isCurrent, createdAt }) =>
      client === 'phone' && !isCurrent && createdAt <= signedInAt,
  );
}

/** The phones that were signed in before this one, unless the patient chose to keep them. */
export function useOlderPhones(): OlderPhones {
  const api = useApi();
  const keptIds = useStoredValue('user', 'keptSessionIds', sessionIdsSchema, []);
  const { data: phones = [] } = useQuery({
    queryKey: [...DEVICES_QUERY_KEY, 'olderPhones'],
    queryFn: async () => filterOlderPhones((await api.get('/account/sessions')).items),
  });
  return {
    phones: keptIds.isLoading ? [] : phones.filter(({ id }) => !keptIds.value.includes(id)),
    keepPhone: sessionId => keptIds.setValue([...keptIds.value, sessionId]),
  };
}
