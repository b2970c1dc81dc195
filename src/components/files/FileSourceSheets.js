import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../hooks/useAdapters';
import { useSettings } from '../../hooks/useRecords';
import { MAX_FILE_SIZE_MEGABYTES } from '../../services/files/fileSize';
import { getImageQualityLevel } from '../../utils/images';
import { ActionSheet } from '../ActionSheet';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { IconCircle } from '../IconCircle';

const ICONS_BY_SOURCE = {
  camera: 'camera-outline',
  library: 'image-multiple-outline',
  file: 'folder-outline',
};

/**
 * The sheets of `useFilePicker`: the choice of a source, and the explanation of a refused permission.
 * @param {ReturnType<typeof import('../../hooks/useFilePicker').useFilePicker>['sheetProps'] & { title: string, helpTopic: string }} props
 */
export function FileSourceSheets({ openSheet, title, helpTopic, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const { maxSide } = getImageQualityLevel(useSettings()?.imageQuality);

  return (
    <>
      <ActionSheet
        visible={openSheet === 'sources'}
        title={title}
        helpTopic={helpTopic}
        actions={Object.entries(ICONS_BY_SOURCE).map(([source, icon]) => ({
          icon,
          label: t(`documents.sources.${source}`),
          description: t(`documents.sources.${source}Description`, {
            maxSide,
            maxMegabytes: MAX_FILE_SIZE_MEGABYTES,
          }),
          onPress: () => onSelect(source),
        }))}
        onDismiss={onDismiss}
      />
      <BottomSheet
        visible={openSheet === 'cameraDenied'}
        title={t('documents.cameraDenied.title')}
        leading={<IconCircle icon="camera-off-outline" tone="warning" size={48} />}
        footer={
          <>
            <Button
              icon={ICONS_BY_SOURCE.file}
              label={t('documents.cameraDenied.pickFile')}
              onPress={() => onSelect('file')}
            />
            <Button
              variant="text"
              label={t('documents.cameraDenied.openSettings')}
              onPress={() => {
                onDismiss();
                links.openSettings();
              }}
            />
          </>
        }
        onDismiss={onDismiss}
      >
        <AppText color="textSecondary">{t('documents.cameraDenied.message')}</AppText>
      </BottomSheet>
    </>
  );
}
