import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card, SectionLabel } from '../../components/Card';
import { StatusMessage } from '../../components/StatusMessage';
import { useAnnouncement } from '../../components/useAnnouncement';
import { StackHeader } from '../../features/Headers';
import { describeImportError } from '../../features/importMessages';
import { Screen, ScrollContent } from '../../features/Screen';
import { useStores } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';
import { ExportSteps } from '../welcome/ExportSteps';
import { PreviewStep } from './PreviewStep';

export function ImportScreen({ navigation }: StackScreenProps<'Import'>): ReactElement {
  const { step, chooseFile, discardImport } = useStore(useStores().importStore);
  useEffect(() => {
    void chooseFile();
    return discardImport;
  }, [chooseFile, discardImport]);
  const error = step.kind === 'refused' ? describeImportError(step.error) : null;
  useAnnouncement(error && `${error.title}. ${error.message}`);

  function showAudit(): void {
    // The user may have gone back while the save was running.
    if (navigation.isFocused()) navigation.replace('Audit');
  }

  if (step.kind === 'preview')
    return (
      <PreviewStep
        preview={step}
        onImported={showAudit}
        onUndone={() => navigation.popTo('Tabs')}
        onCancel={() => navigation.goBack()}
      />
    );

  const header = <StackHeader title="Import" />;
  if (step.kind === 'reading') {
    return (
      <Screen header={header}>
        <ScrollContent isCentered>
          <StatusMessage
            icon="file"
            title="Reading your file"
            message="This happens on your phone. Nothing is uploaded."
            isLarge
            isBusy
          />
        </ScrollContent>
      </Screen>
    );
  }

  const footer = (
    <Button
      label={error ? 'Choose another file' : 'Choose a file'}
      icon="import"
      isLarge
      isDisabled={step.kind === 'choosing'}
      onPress={() => void chooseFile()}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <Card>
          {error ? (
            <StatusMessage icon="fileError" tone="warning" {...error} />
          ) : (
            <StatusMessage
              icon="file"
              title="Choose your export"
              message="It’s usually in Downloads, and its name ends in .csv or .zip."
            />
          )}
        </Card>
        <SectionLabel>How to export your passwords</SectionLabel>
        <ExportSteps />
      </ScrollContent>
    </Screen>
  );
}
