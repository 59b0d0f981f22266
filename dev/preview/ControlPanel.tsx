import { getLocalDateTime, getMonth } from '@/domain/history/months';
import { useSyncExternalStore, type CSSProperties, type ReactNode } from 'react';

import type { Simulator, SimulatorSettings } from '../fakes/simulator';
import {
  createGroceryItems,
  createSampleCart,
  createSampleHistory,
  createSampleItems,
  serializeStoredData,
  type StoredData,
} from '../samples/storedData';
import { SAMPLE_TAGS } from '../samples/tags';

const PERMISSIONS = { granted: 'granted', denied: 'denied', pending: 'pending' } as const;

function Field({ label, children }: { label: string; children: ReactNode }) {
  return (
    <label style={styles.field}>
      {label}
      {children}
    </label>
  );
}

interface SettingSelectProps<Name extends keyof SimulatorSettings> {
  simulator: Simulator;
  label: string;
  name: Name;
  options: Record<string, SimulatorSettings[Name]>;
}

function SettingSelect<Name extends keyof SimulatorSettings>({
  simulator,
  label,
  name,
  options,
}: SettingSelectProps<Name>) {
  const value = useSyncExternalStore(simulator.subscribeToSettings, simulator.getSettings)[name];
  const optionNames = Object.keys(options);
  return (
    <Field label={label}>
      <select
        value={optionNames.find((optionName) => options[optionName] === value)}
        onChange={(event) => simulator.changeSettings({ [name]: options[event.target.value] })}
      >
        {optionNames.map((optionName) => (
          <option key={optionName}>{optionName}</option>
        ))}
      </select>
    </Field>
  );
}

interface ControlPanelProps {
  simulator: Simulator;
  isSmall: boolean;
  onSmallChange(isSmall: boolean): void;
  onRestart(): void;
}

export function ControlPanel({ simulator, isSmall, onSmallChange, onRestart }: ControlPanelProps) {
  const { changeSettings, getSettings } = simulator;

  function restartWith(data: StoredData) {
    for (const [key, value] of Object.entries(serializeStoredData(data)))
      localStorage.setItem(key, value);
    onRestart();
  }

  function restartWithHistory() {
    const month = getMonth(getLocalDateTime(new Date(getSettings().date ?? Date.now())));
    restartWith({ history: createSampleHistory(month, 8, [1, 3, 5, 8, 10]) });
  }

  function reinstallApp() {
    localStorage.clear();
    onRestart();
  }

  return (
    <div style={styles.panel}>
      <h2 style={styles.heading}>Camera</h2>
      <SettingSelect
        simulator={simulator}
        label="Tag in view"
        name="tagLines"
        options={SAMPLE_TAGS}
      />
      <SettingSelect
        simulator={simulator}
        label="Camera permission"
        name="cameraPermission"
        options={PERMISSIONS}
      />
      <SettingSelect
        simulator={simulator}
        label="Camera status"
        name="cameraStatus"
        options={{
          running: 'running',
          starting: 'starting',
          noDevice: 'noDevice',
          failed: 'failed',
        }}
      />
      <button onClick={simulator.pressVolumeKey}>Press a volume key</button>

      <h2 style={styles.heading}>Speech</h2>
      <Field label="Transcript">
        <input
          defaultValue={getSettings().transcripts[0]}
          onChange={({ target }) =>
            changeSettings({ transcripts: target.value ? [target.value] : [] })
          }
        />
      </Field>
      <SettingSelect
        simulator={simulator}
        label="Microphone permission"
        name="microphonePermission"
        options={PERMISSIONS}
      />
      <SettingSelect
        simulator={simulator}
        label="Recognition"
        name="speechAvailability"
        options={{
          available: 'available',
          unsupported: 'unsupported',
          languagePackMissing: 'languagePackMissing',
        }}
      />
      <SettingSelect
        simulator={simulator}
        label="Recognizer error"
        name="speechFailure"
        options={{
          none: null,
          microphoneBusy: 'microphoneBusy',
          serviceDisabled: 'serviceDisabled',
          recognizerFailed: 'recognizerFailed',
        }}
      />

      <h2 style={styles.heading}>Device</h2>
      <SettingSelect
        simulator={simulator}
        label="Device language"
        name="languageCode"
        options={{ ja: 'ja', en: 'en' }}
      />
      <Field label="Date">
        <input
          type="date"
          onChange={({ target }) =>
            changeSettings({ date: target.value ? `${target.value}T12:00:00+09:00` : null })
          }
        />
      </Field>
      <SettingSelect
        simulator={simulator}
        label="Storage writes"
        name="failsWrites"
        options={{ succeed: false, fail: true }}
      />
      <SettingSelect
        simulator={simulator}
        label="Storage reads"
        name="failsReads"
        options={{ succeed: false, fail: true }}
      />
      <Field label="Small phone (320 × 568)">
        <input
          type="checkbox"
          checked={isSmall}
          onChange={({ target }) => onSmallChange(target.checked)}
        />
      </Field>

      <h2 style={styles.heading}>Restart the app</h2>
      <div style={styles.buttons}>
        <button onClick={onRestart}>As it is</button>
        <button onClick={reinstallApp}>Fresh install</button>
        <button
          onClick={() =>
            restartWith({ cart: createSampleCart(createGroceryItems('ja'), { budgetYen: 5000 }) })
          }
        >
          Sample cart
        </button>
        <button onClick={() => restartWith({ cart: createSampleCart(createSampleItems(200)) })}>
          200 items
        </button>
        <button onClick={restartWithHistory}>Sample history</button>
      </div>
    </div>
  );
}

const styles = {
  panel: {
    display: 'grid',
    gap: 8,
    width: 340,
    padding: '4px 20px 20px',
    borderRadius: 20,
    background: '#FFFFFF',
    color: '#121A14',
    font: '13px "Noto Sans JP"',
  },
  heading: { margin: '14px 0 0', fontSize: 15, color: '#1E7040' },
  field: { display: 'flex', justifyContent: 'space-between', alignItems: 'center', gap: 12 },
  buttons: { display: 'flex', flexWrap: 'wrap', gap: 6 },
} satisfies Record<string, CSSProperties>;
