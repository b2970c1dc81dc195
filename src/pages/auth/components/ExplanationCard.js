import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { sizes } from '../../../styles/tokens';

/**
 * A card of short explanations, each with an icon.
 * @param {{ items: { icon: string, title: string, description: string }[] }} props
 */
export function ExplanationCard({ items }) {
  return (
    <Card dividerInset={sizes.rowDividerInset}>
      {items.map(({ icon, title, description }) => (
        <ListRow
          key={icon}
          leading={<IconCircle icon={icon} />}
          title={title}
          subtitle={description}
          numberOfLines={3}
        />
      ))}
    </Card>
  );
}
