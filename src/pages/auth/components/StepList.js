import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { sizes } from '../../../styles/tokens';

/**
 * Explains what happens next.
 * @param {{ steps: { icon: string, title: string, description: string }[] }} props
 */
export function StepList({ steps }) {
  return (
    <Card dividerInset={sizes.rowDividerInset}>
      {steps.map(({ icon, title, description }) => (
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
