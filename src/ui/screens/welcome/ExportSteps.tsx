import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import type { ExportStepsState } from '../../../stores/exportStepsStore';
import { Chips } from '../../components/Chips';
import { NumberedSteps } from '../../components/NumberedSteps';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useStores } from '../../hooks/useStores';

const TRANSFER_STEP = 'Move the file to this phone by cable or a direct transfer, not by email';

/** On iOS 26, Continue starts a transfer to another app and writes no file. */
const IOS_CHROME_EXPORT_STEPS = [
  'Tap *Export data*',
  'On iOS 26, open the toolbar’s menu and tap *Download to CSV*, not Continue',
];

const BROWSER_STEPS: Record<'safari' | 'chrome', Record<ExportStepsState['device'], string[]>> = {
  safari: {
    phone: [
      'Open *Settings › Apps › Safari* (iOS\u00a018.2+)',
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
      ...(Platform.OS === 'ios' ? IOS_CHROME_EXPORT_STEPS : ['Tap *Export passwords*']),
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
  const { exportStepsStore } = useStores();
  const { source: chosenSource, device } = useStore(exportStepsStore);
  const source = chosenSource ?? (Platform.OS === 'android' ? 'chrome' : 'safari');
  return (
    <>
      <SegmentedControl
        label="Where your passwords are saved"
        options={SOURCES}
        selectedValue={source}
        onSelect={(value) => exportStepsStore.setState({ source: value })}
      />
      {source !== 'other' && (
        <Chips
          label="Where you export"
          options={DEVICES}
          selectedValue={device}
          onSelect={(value) => exportStepsStore.setState({ device: value })}
        />
      )}
      <NumberedSteps steps={source === 'other' ? OTHER_STEPS : BROWSER_STEPS[source][device]} />
    </>
  );
}
