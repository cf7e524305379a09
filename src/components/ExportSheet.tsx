import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useCompany } from '@/hooks/useCompany';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useExportTask, type ExportKind } from '@/hooks/useExportTask';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { ExportContent, ExportedFile } from '@/lib/exports/writeExportFiles';
import { formatCount } from '@/lib/formatCount';
import { joinTextParts } from '@/lib/saleText';
import { usePlatform } from '@/platform/PlatformContext';

import { Banner, Button, Icon, IconCircle, ListRow, ProgressBar, RowGroup, Sheet, Text, type IconName } from './ui';

export interface ExportOption<Row> extends ExportContent<Row> {
  label: string;
  description: string;
  icon: IconName;
  /** Draws a progress bar in place of a spinner. */
  estimatedRowCount?: number;
}

export interface ExportRequest<Row> {
  kind: ExportKind;
  title: string;
  /** The filters in effect, such as the period. The selected unit is added. */
  filterLabels: (string | null | undefined | false)[];
  options: ExportOption<Row>[];
}

interface ExportSheetProps<Row> {
  request: ExportRequest<Row>;
  onClose: () => void;
}

export function ExportSheet<Row>({ request, onClose }: ExportSheetProps<Row>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { selectedUnit } = useCompany();
  const { sharing } = usePlatform();
  const [estimatedRowCount, setEstimatedRowCount] = useState<number>();

  const share = useMutation({
    mutationFn: ({ uri, mimeType, uti }: ExportedFile) => sharing.shareFile({ uri, mimeType, uti }),
  });
  const task = useExportTask<Row>(request.kind, ([firstFile, secondFile]) => {
    if (firstFile && !secondFile) share.mutate(firstFile);
  });
  const error = task.error ?? share.error;

  function startExport(option: ExportOption<Row>): void {
    setEstimatedRowCount(option.estimatedRowCount);
    task.start(option);
  }

  function closeSheet(): void {
    if (task.isRunning) task.cancel();
    onClose();
  }

  function renderStep(): ReactElement {
    if (task.isRunning) {
      return <ExportProgress rowCount={task.writtenRowCount} totalCount={estimatedRowCount} onCancel={task.cancel} />;
    }
    if (task.exportedFiles?.length) {
      return (
        <ExportedFileList
          files={task.exportedFiles}
          isSharing={share.isPending}
          onShare={share.mutate}
          onDone={onClose}
        />
      );
    }
    return <ExportOptionList options={request.options} onSelect={startExport} />;
  }

  return (
    <Sheet isOpen onClose={closeSheet} title={request.title}>
      <Text tone="secondary">
        {joinTextParts([...request.filterLabels, selectedUnit?.name ?? t('common.allUnits')])}
      </Text>
      {error && <Banner tone="negative" title={t('exports.failed')} message={getErrorMessage(error)} />}
      {task.exportedFiles?.length === 0 && <Banner tone="info" message={t('exports.noRows')} />}
      {renderStep()}
    </Sheet>
  );
}

interface ExportOptionListProps<Row> {
  options: ExportOption<Row>[];
  onSelect: (option: ExportOption<Row>) => void;
}

function ExportOptionList<Row>({ options, onSelect }: ExportOptionListProps<Row>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <>
      {isOffline && <Banner icon="cloud-offline-outline" message={t('common.offline')} />}
      <RowGroup>
        {options.map((option) => (
          <ListRow
            key={option.label}
            leading={<IconCircle icon={option.icon} tone={isOffline ? 'neutral' : 'primary'} />}
            title={option.label}
            subtitle={option.description}
            hasChevron
            isDisabled={isOffline}
            onPress={() => onSelect(option)}
          />
        ))}
      </RowGroup>
    </>
  );
}

interface ExportProgressProps {
  rowCount: number;
  totalCount: number | undefined;
  onCancel: () => void;
}

function ExportProgress({ rowCount, totalCount, onCancel }: ExportProgressProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const label = t('exports.preparing');

  return (
    <>
      <View className="gap-3 py-4">
        <View className="flex-row items-center gap-3">
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text weight="semibold" className="flex-1">
            {label}
          </Text>
          <Text aria-live="polite" variant="caption" tone="secondary">
            {t('exports.rowCount', { count: rowCount, formattedCount: formatCount(rowCount) })}
          </Text>
        </View>
        {totalCount ? <ProgressBar ratio={rowCount / totalCount} label={label} /> : null}
      </View>
      <Button variant="secondary" label={t('common.actions.cancel')} onPress={onCancel} />
    </>
  );
}

interface ExportedFileListProps {
  files: ExportedFile[];
  isSharing: boolean;
  onShare: (file: ExportedFile) => void;
  onDone: () => void;
}

function ExportedFileList({ files, isSharing, onShare, onDone }: ExportedFileListProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Banner tone="positive" message={t('exports.ready', { count: files.length })} />
      <RowGroup>
        {files.map((file) => (
          <ListRow
            key={file.uri}
            leading={<IconCircle icon="document-text-outline" />}
            title={file.name}
            subtitle={t('exports.rowCount', { count: file.rowCount, formattedCount: formatCount(file.rowCount) })}
            trailing={<Icon name="share-outline" size={22} tone="primary" />}
            isDisabled={isSharing}
            onPress={() => onShare(file)}
          />
        ))}
      </RowGroup>
      <Button variant="secondary" label={t('common.actions.done')} onPress={onDone} />
    </>
  );
}
