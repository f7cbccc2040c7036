import {BADGE_CATEGORIES, BADGE_TIERS} from '@tablemoot/rules/badges';
import {useQuery} from '@tanstack/react-query';
import {format} from 'date-fns/format';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import QueryList from '../../../components/QueryList';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import {badgesQuery} from '../../../services/badges';
import BadgeProgress, {describeProgress} from './BadgeProgress';
import Medal from './Medal';

function TierStep({category, tier, earnedAt}) {
  const {label, threshold} = BADGE_TIERS[tier];
  const note = earnedAt
    ? format(new Date(earnedAt), 'MMM yyyy')
    : `Reach ${threshold}`;
  return (
    <Column
      fill
      centred
      accessible
      role="img"
      aria-label={`${label}: ${earnedAt ? 'earned ' : ''}${note}`}>
      <Medal
        category={category}
        tier={tier}
        earned={Boolean(earnedAt)}
        size={60}
      />
      <Text variant="caption">{label}</Text>
      <Text variant="caption" tone="quiet" align="center">
        {note}
      </Text>
    </Column>
  );
}

function CategoryCard({badge}) {
  const {category, earnedAt} = badge;
  const {label, goal} = BADGE_CATEGORIES[category];
  return (
    <Card>
      <Column>
        <Text role="heading" variant="heading">
          {label}
        </Text>
        <Text variant="small" tone="quiet">
          {goal}
        </Text>
      </Column>
      <Row gap="xs">
        {Object.keys(BADGE_TIERS).map(tier => (
          <TierStep
            key={tier}
            category={category}
            tier={tier}
            earnedAt={earnedAt[tier]}
          />
        ))}
      </Row>
      <Column gap="xs">
        <BadgeProgress badge={badge} />
        <Text variant="label">{describeProgress(badge)}</Text>
      </Column>
    </Card>
  );
}

export default function Badges() {
  return (
    <Screen title="Badges">
      <QueryList
        query={useQuery(badgesQuery)}
        keyExtractor={badge => badge.category}
        renderItem={badge => <CategoryCard badge={badge} />}
      />
    </Screen>
  );
}
