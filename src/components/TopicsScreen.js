import { useTranslation } from 'react-i18next';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';
import { TopicCard } from './TopicCard';

/** A read-only page. The texts at `topicsKey` hold a `{ title, items }` for each key of `icons`. */
export function TopicsScreen({ titleKey, topicsKey, icons }) {
  const { t } = useTranslation();
  const topics = t(topicsKey, { returnObjects: true });
  return (
    <Screen header={<ScreenHeader title={t(titleKey)} />} hasOfflineBanner={false}>
      <ScrollBody>
        {Object.entries(icons).map(([topic, icon]) => (
          <TopicCard key={topic} icon={icon} {...topics[topic]} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
