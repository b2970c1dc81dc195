import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { FormScrollView } from '../../../components/FormScrollView';
import { InvitationList } from '../../../components/InvitationList';
import { useHasRoute } from '../../../navigation/useHasRoute';
import { splitIntoBatches } from '../../../utils/batches';
import { useColumnCount } from '../hooks/useColumnCount';
import { useHomeStyles } from '../styles/HomeStyles';
import { PrimaryTile } from './PrimaryTile';
import { TileSection } from './TileSection';
import { ToolRow } from './ToolRow';

const PRIMARY_TILES = [
  { entityType: 'customer', categoryType: 'customerCategory' },
  { entityType: 'employee', categoryType: 'employeeCategory' },
];
const ENTITY_TYPES_BY_SECTION = {
  work: ['activity', 'resource', 'holiday', 'breakTime'],
  billing: ['paymentTerm', 'taxCode', 'raise', 'invoiceLayout'],
  appearance: ['color', 'image'],
};

/** The body of Home while nothing is searched. */
export function HomeTiles() {
  const { t } = useTranslation();
  const styles = useHomeStyles();
  const navigation = useNavigation();
  const hasHelpScreen = useHasRoute('Help');
  const primaryRows = splitIntoBatches(PRIMARY_TILES, useColumnCount());

  return (
    <FormScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.tiles}>
      <InvitationList style={styles.invitations} />
      <ToolRow />
      <View style={styles.primaryTiles}>
        {primaryRows.map((row) => (
          <View key={row[0].entityType} style={styles.primaryRow}>
            {row.map((tile) => (
              <PrimaryTile key={tile.entityType} {...tile} />
            ))}
          </View>
        ))}
      </View>
      {Object.entries(ENTITY_TYPES_BY_SECTION).map(([section, entityTypes]) => (
        <TileSection
          key={section}
          title={t(`home.sections.${section}`)}
          entityTypes={entityTypes}
        />
      ))}
      {hasHelpScreen && (
        <Button
          variant="text"
          compact
          icon="book-open-page-variant-outline"
          label={t('home.browseHelp')}
          onPress={() => navigation.navigate('Help')}
          style={styles.help}
        />
      )}
    </FormScrollView>
  );
}
