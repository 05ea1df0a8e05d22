import { useState } from 'react';
import { SEED_CITIES } from '../../seed/cities';
import { readDeviceState, updateDeviceState, type DeviceState } from '../deviceState';
import { PanelSection } from './PanelSection';
import { SelectRow } from './SelectRow';

const CITY_LABELS = Object.fromEntries(SEED_CITIES.map(({ name }) => [name, name]));
const DENIAL_LABELS = { denied: 'Denied', blocked: 'Blocked in Settings' };
const LOCATION_LABELS = { available: 'Allowed', slow: 'Slow, times out', ...DENIAL_LABELS };
const NOTIFICATION_LABELS = { granted: 'Allowed', ...DENIAL_LABELS };
const CAMERA_LABELS = {
  webcam: 'Webcam, if any',
  portrait: 'Drawn portrait',
  failing: 'Fails to start',
  ...DENIAL_LABELS,
};

interface DeviceSectionProps {
  onChange: () => void;
}

export function DeviceSection({ onChange }: DeviceSectionProps) {
  const [device, setDevice] = useState(readDeviceState);

  function changeDevice(changes: Partial<DeviceState>) {
    setDevice(updateDeviceState(changes));
    onChange();
  }

  function moveToCity(cityName: string) {
    const position = SEED_CITIES.find(({ name }) => name === cityName);
    if (position) changeDevice({ position });
  }

  return (
    <PanelSection title="This phone" icon="mobile-screen">
      <SelectRow<string>
        label="Position"
        value={SEED_CITIES.find(({ lat }) => lat === device.position.lat)?.name ?? ''}
        labelsByValue={CITY_LABELS}
        onChange={moveToCity}
      />
      <SelectRow
        label="Location"
        value={device.location}
        labelsByValue={LOCATION_LABELS}
        onChange={(location) => changeDevice({ location })}
      />
      <SelectRow
        label="Camera"
        value={device.camera}
        labelsByValue={CAMERA_LABELS}
        onChange={(camera) => changeDevice({ camera })}
      />
      <SelectRow
        label="Notifications"
        value={device.notificationPermission}
        labelsByValue={NOTIFICATION_LABELS}
        onChange={(notificationPermission) => changeDevice({ notificationPermission })}
      />
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={device.isAirplaneMode}
          onChange={(event) => changeDevice({ isAirplaneMode: event.target.checked })}
        />
      </label>
    </PanelSection>
  );
}
