import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { splitIntoBatches } from '../../../utils/batches';
import { ListTile } from './ListTile';

/** @param {{ title: string, entityTypes: string[] }} props */
export function TileSection({ title, entityTypes }) {
  const styles = useStyles();
  const { isSmallPhone, columnCount } = useWindowLayout();
  const rows = splitIntoBatches(entityTypes, isSmallPhone ? 1 : columnCount);

  return (
    <>
      <SectionHeader title={title} />
      <Card dividerInset={0}>
        {rows.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map((entityType, columnIndex) => (
              <ListTile
                key={entityType}
                entityType={entityType}
                style={columnIndex > 0 && styles.divided}
              />
            ))}
          </View>
        ))}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
