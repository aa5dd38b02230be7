import { BulletList } from './BulletList';
import { Card } from './Card';
import { CardTitle } from './CardTitle';

/** A titled list of facts. */
export function TopicCard({ icon, tone, title, items }) {
  return (
    <Card>
      <CardTitle icon={icon} tone={tone} title={title} />
      <BulletList items={items} />
    </Card>
  );
}
