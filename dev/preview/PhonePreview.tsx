import { useState, type CSSProperties } from 'react';

import type { Simulator } from '../fakes/simulator';

import { ControlPanel } from './ControlPanel';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

/** A phone-sized frame that runs the app, beside the controls of its simulated hardware. */
export function PhonePreview({ simulator }: { simulator: Simulator }) {
  const [isSmall, setIsSmall] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <div style={styles.page}>
      <iframe
        key={launchCount}
        title="Kagosoro"
        src={location.href}
        style={{ ...styles.phone, ...(isSmall ? SMALL_PHONE : LARGE_PHONE) }}
      />
      <ControlPanel
        simulator={simulator}
        isSmall={isSmall}
        onSmallChange={setIsSmall}
        onRestart={() => setLaunchCount(launchCount + 1)}
      />
    </div>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    justifyContent: 'center',
    alignItems: 'flex-start',
    gap: 40,
    padding: 24,
    overflow: 'auto',
    background: '#D9DDD4',
  },
  phone: {
    flexShrink: 0,
    maxHeight: 'calc(100vh - 68px)',
    border: '10px solid #121A14',
    borderRadius: 32,
    background: '#F4F7F1',
  },
} satisfies Record<string, CSSProperties>;
