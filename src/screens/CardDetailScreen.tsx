import { Screen } from '@/components/common/Screen';
import { CardFaceView } from '@/components/reference/CardFaceView';
import { DetailList } from '@/components/reference/DetailList';
import { ListHeading } from '@/components/reference/ListHeading';
import { RuleChips } from '@/components/reference/RuleChips';
import { NoRulingsCard, RulingCard } from '@/components/reference/RulingCard';
import { useDataset } from '@/hooks/useReference';
import type { ScreenProps } from '@/navigation/routes';
import { getCard, getRulings } from '@/reference/cards';
import { findKeywordLinks } from '@/reference/keywordLinks';

export function CardDetailScreen({ route }: ScreenProps<'CardDetail'>) {
  const dataset = useDataset();
  const cardIndex = dataset.cards.oracleId.indexOf(route.params.oracleId);
  const card = getCard(dataset, cardIndex);
  const rulings = getRulings(dataset, cardIndex);
  const keywordRuleNumbers = card.faces
    .flatMap((face) => findKeywordLinks(dataset, card, face.text))
    .map((link) => link.ruleNumber);

  return (
    <Screen title="Card">
      <DetailList
        header={
          <>
            {card.faces.map((face, index) => (
              <CardFaceView key={index} card={card} face={face} />
            ))}
            <RuleChips heading="Keywords" ruleNumbers={keywordRuleNumbers} />
            <ListHeading>Rulings</ListHeading>
            {rulings.length === 0 && <NoRulingsCard />}
          </>
        }
        items={rulings}
        renderItem={(ruling) => <RulingCard ruling={ruling} />}
      />
    </Screen>
  );
}
