import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { FormScrollView } from '../../../components/FormScrollView';
import { IconCircle } from '../../../components/IconCircle';
import { InvitationList } from '../../../components/InvitationList';
import { ListRow } from '../../../components/ListRow';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { splitIntoBatches } from '../../../utils/batches';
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
  const primaryRows = splitIntoBatches(PRIMARY_TILES, useWindowLayout().columnCount);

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
      <Card style={styles.help}>
        <ListRow
          aria-label={t('home.browseHelp')}
          leading={<IconCircle icon="book-open-page-variant-outline" size={36} />}
          title={t('home.browseHelp')}
          subtitle={t('home.browseHelpDescription')}
          numberOfLines={2}
          chevron
          onPress={() => navigation.navigate('Help')}
          style={styles.helpRow}
        />
      </Card>
    </FormScrollView>
  );
}
