import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { spacing } from '../../../styles/tokens';

/**
 * A titled card of rows.
 * @param {{ title: string, dividerInset?: number, children: import('react').ReactNode }} props
 */
export function SettingsSection({ title, dividerInset = spacing.lg, children }) {
  return (
    <>
      <SectionHeader title={title} />
      <Card dividerInset={dividerInset}>{children}</Card>
    </>
  );
}
