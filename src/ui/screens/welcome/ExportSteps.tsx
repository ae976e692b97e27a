import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Chips } from '../../components/Chips';
import { NumberedSteps } from '../../components/NumberedSteps';
import { SegmentedControl } from '../../components/SegmentedControl';

type Source = 'safari' | 'chrome' | 'other';
type Device = 'phone' | 'computer';

const TRANSFER_STEP = 'Move the file to this phone by cable or a direct transfer, not by email';

const BROWSER_STEPS: Record<Exclude<Source, 'other'>, Record<Device, string[]>> = {
  safari: {
    phone: [
      'Open *Settings › Apps › Safari* (iOS 18.2+)',
      'Tap *Export* and choose *Passwords*',
      'Tap *Save to Downloads*, then come back and pick the ZIP',
    ],
    computer: [
      'Open the *Passwords* app on your Mac',
      'Choose *File › Export All Passwords to File*',
      'Send the file to this phone with *AirDrop* or a cable',
    ],
  },
  chrome: {
    phone: [
      'Open *Google Password Manager › Settings*',
      `Tap *${Platform.OS === 'ios' ? 'Export data' : 'Export passwords'}*`,
      'Save the file on this phone, then come back',
    ],
    computer: [
      'In Chrome’s menu, open *Passwords and autofill › Google Password Manager*',
      'Choose *Settings › Download file*',
      TRANSFER_STEP,
    ],
  },
};

const OTHER_STEPS = [
  'Open the passwords or settings of *Firefox*, *Edge*, *Brave*, *Opera*, *1Password*, *Bitwarden*, *Dashlane*, *KeePassXC*, *LastPass* or *Proton Pass*',
  'Choose *Export*, in *CSV* format',
  TRANSFER_STEP,
];

const SOURCES = [
  { value: 'safari', label: 'Safari' },
  { value: 'chrome', label: 'Chrome' },
  { value: 'other', label: 'Other' },
] as const;

const DEVICES = [
  { value: 'phone', label: 'On your phone' },
  { value: 'computer', label: 'On a computer' },
] as const;

export function ExportSteps(): ReactElement {
  const [source, setSource] = useState<Source>(Platform.OS === 'android' ? 'chrome' : 'safari');
  const [device, setDevice] = useState<Device>('phone');
  return (
    <>
      <SegmentedControl
        label="Where your passwords are saved"
        options={SOURCES}
        selectedValue={source}
        onSelect={setSource}
      />
      {source !== 'other' && (
        <Chips label="Where you export" options={DEVICES} selectedValue={device} onSelect={setDevice} />
      )}
      <NumberedSteps steps={source === 'other' ? OTHER_STEPS : BROWSER_STEPS[source][device]} />
    </>
  );
}
