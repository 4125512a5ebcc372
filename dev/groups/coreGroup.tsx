import type { CoreServices, PermissionName, PermissionStatus } from '../../src/shared/services';
import { browserDevice } from '../fakes/browserDevice';
import { BrowserDateTimePicker, BrowserSlider } from '../fakes/browserInputViews';
import { FakePermissions, GRANTED_PERMISSIONS } from '../fakes/fakePermissions';
import { pressBackButton } from '../preview/browserApis';
import { ClockControls } from '../preview/ClockControls';
import { ControlButton, ControlSection, ControlSelect, ControlSwitch } from '../preview/controls';
import { enforceFlightMode } from '../preview/flightMode';
import { createPreviewClock, type PreviewClock } from '../preview/previewClock';
import type { PreviewEnvironment, PreviewGroup } from '../preview/previewGroup';
import { createSetting, createStoredSetting, useSetting, waitForChange } from '../preview/setting';
import type { ReactElement } from 'react';

export interface CoreCommands extends Pick<PreviewClock, 'refreshClock' | 'setClock'> {
  setFlightMode: (isOn: boolean) => void;
  setClockSkewed: (isSkewed: boolean) => void;
  setPermission: (name: PermissionName, status: PermissionStatus) => void;
  /** A toast that appears while this is on stays until it is turned off. */
  setToastsPersistent: (isOn: boolean) => void;
  listDialedNumbers: () => string[];
  pressBackButton: () => void;
  /** Both reload the page. */
  restartApp: () => void;
  reinstallApp: () => Promise<void>;
}

const PERMISSION_NAMES: PermissionName[] = ['notifications', 'camera', 'bluetooth'];
const PERMISSION_STATUSES: PermissionStatus[] = ['granted', 'requestable', 'denied', 'unavailable'];

function restartApp(): void {
  location.reload();
}

async function reinstallApp(): Promise<void> {
  for (const { name } of await indexedDB.databases()) {
    indexedDB.deleteDatabase(name ?? '');
  }
  localStorage.clear();
  restartApp();
}

export async function createCoreGroup(
  serverUrl: string,
): Promise<PreviewGroup<CoreServices> & { environment: PreviewEnvironment }> {
  const flightMode = createStoredSetting('flightMode', false);
  const permissionStatuses = createStoredSetting('permissions', GRANTED_PERMISSIONS);
  const permissions = new FakePermissions(permissionStatuses);
  const areToastsPersistent = createSetting(false);
  const dialedNumbers = createSetting<string[]>([]);
  // On a phone, a permission changes in the system settings, from which the user then returns.
  const clock = await createPreviewClock(serverUrl, permissionStatuses.subscribe);
  enforceFlightMode(flightMode, serverUrl);

  async function getRecommendedTimeoutMs(timeoutMs: number): Promise<number> {
    if (!areToastsPersistent.get()) {
      return timeoutMs;
    }
    await waitForChange(areToastsPersistent);
    return 0;
  }

  function CoreControls(): ReactElement {
    const statuses = useSetting(permissionStatuses);
    const lastDialedNumber = useSetting(dialedNumbers).at(-1);
    return (
      <>
        <ControlSection title="Phone">
          <ControlSwitch label="Flight mode" setting={flightMode} />
          <ControlButton label="Restart app" onPress={restartApp} />
          <ControlButton label="Fresh install" onPress={reinstallApp} />
          {lastDialedNumber && <p>Dialled {lastDialedNumber}</p>}
        </ControlSection>
        <ClockControls clock={clock} />
        <ControlSection title="Permissions">
          {PERMISSION_NAMES.map(name => (
            <ControlSelect
              key={name}
              label={name}
              options={PERMISSION_STATUSES}
              value={statuses[name]}
              onChange={status => permissions.setStatus(name, status)}
            />
          ))}
        </ControlSection>
      </>
    );
  }

  const services: CoreServices = {
    serverUrl,
    clock,
    permissions,
    device: browserDevice,
    haptics: { playEffect: () => undefined },
    telephone: {
      callNumber: phoneNumber =>
        Promise.resolve(dialedNumbers.set([...dialedNumbers.get(), phoneNumber])),
    },
    createUuid: () => crypto.randomUUID(),
    hideSplashScreen: () => undefined,
    setNativeColorScheme: () => undefined,
    getRecommendedTimeoutMs,
    DateTimePicker: BrowserDateTimePicker,
    Slider: BrowserSlider,
  };

  return {
    services,
    environment: { core: services, flightMode, permissionStatuses },
    Controls: CoreControls,
    commands: {
      setFlightMode: flightMode.set,
      setPermission: (name, status) => permissions.setStatus(name, status),
      refreshClock: clock.refreshClock,
      setClock: clock.setClock,
      setClockSkewed: clock.isSkewed.set,
      setToastsPersistent: areToastsPersistent.set,
      listDialedNumbers: dialedNumbers.get,
      pressBackButton,
      restartApp,
      reinstallApp,
    } satisfies CoreCommands,
  };
}
