import { Fragment, useMemo } from 'react';

import { useDataset } from '@/hooks/useReference';
import { useAppNavigation } from '@/navigation/routes';
import { findTableRules, type TableTopic } from '@/reference/tableRules';
import type { Tint } from '@/theme/colors';

import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import type { IconName } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { ListHeading } from './ListHeading';

const TOPICS: Record<TableTopic, { title: string; icon: IconName; tint: Tint }> = {
  commanderDamage: { title: 'Commander damage', icon: 'sword-cross', tint: 'red' },
  poison: { title: 'Poison', icon: 'water', tint: 'green' },
  monarch: { title: 'The Monarch', icon: 'crown', tint: 'amber' },
  initiative: { title: 'The Initiative', icon: 'castle', tint: 'violet' },
  ring: { title: 'The Ring', icon: 'ring', tint: 'neutral' },
  dayNight: { title: 'Day and night', icon: 'theme-light-dark', tint: 'blue' },
};

export function TableRules() {
  const navigation = useAppNavigation();
  const dataset = useDataset();
  const tableRules = useMemo(() => findTableRules(dataset), [dataset]);
  return (
    <>
      <ListHeading>Table rules</ListHeading>
      <Card>
        {tableRules.map(({ topic, ruleNumber }, index) => {
          const { title, icon, tint } = TOPICS[topic];
          return (
            <Fragment key={topic}>
              {index > 0 && <Divider />}
              <ListRow
                testID={`table-rule-${topic}`}
                leading={<IconBadge icon={icon} tint={tint} />}
                title={title}
                subtitle={`Rule ${ruleNumber}`}
                onPress={() => navigation.navigate('RuleDetail', { ruleNumber })}
              />
            </Fragment>
          );
        })}
      </Card>
    </>
  );
}
