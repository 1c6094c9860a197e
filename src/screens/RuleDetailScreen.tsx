import { Screen } from '@/components/common/Screen';
import { DetailList } from '@/components/reference/DetailList';
import {
  DefinitionCard,
  PageRuleCard,
  RuleLinkCard,
  SubruleCard,
} from '@/components/reference/RuleCards';
import { RuleChips } from '@/components/reference/RuleChips';
import { useDataset } from '@/hooks/useReference';
import type { RouteParams, ScreenProps } from '@/navigation/routes';
import type { Dataset } from '@/reference/dataset';
import { getKeyword } from '@/reference/keywords';
import { findRuleLinks } from '@/reference/ruleLinks';
import { findRulePage, hasTitle } from '@/reference/rules';

function resolveParams(dataset: Dataset, params: RouteParams['RuleDetail']) {
  if ('ruleNumber' in params) return { ruleNumber: params.ruleNumber, keyword: null };
  const keyword = getKeyword(dataset, dataset.keywords.term.indexOf(params.term));
  return { ruleNumber: keyword.ruleNumber, keyword: keyword.definition ? keyword : null };
}

export function RuleDetailScreen({ route }: ScreenProps<'RuleDetail'>) {
  const dataset = useDataset();
  const { ruleNumber, keyword } = resolveParams(dataset, route.params);
  const page = findRulePage(dataset, ruleNumber);
  const descendants = page?.descendants ?? [];
  const highlightedRule = descendants.find((rule) => rule.number === ruleNumber);

  const shownRules = page ? [page.rule, ...descendants] : [];
  const citedNumbers = [keyword?.definition ?? '', ...shownRules.map((rule) => rule.text)]
    .flatMap((text) => findRuleLinks(dataset.rules.number, text))
    .map((link) => link.ruleNumber)
    .filter((number) => !shownRules.some((rule) => rule.number === number));

  return (
    <Screen title={keyword ? 'Keyword' : `Rule ${ruleNumber}`}>
      <DetailList
        header={
          <>
            {keyword && <DefinitionCard keyword={keyword} />}
            {page && <PageRuleCard page={page} />}
          </>
        }
        items={descendants}
        renderItem={(rule) =>
          hasTitle(rule) ? (
            <RuleLinkCard rule={rule} />
          ) : (
            <SubruleCard rule={rule} isHighlighted={rule === highlightedRule} />
          )
        }
        initialItem={keyword ? undefined : highlightedRule}
        footer={<RuleChips heading="Related rules" ruleNumbers={citedNumbers} />}
      />
    </Screen>
  );
}
