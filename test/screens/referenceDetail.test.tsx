import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/appDriver';
import { launchFirstResult, pressLink } from '../support/referenceDriver';

test('acceptance 9: offline, a "Lightning" card lists rulings and links to a rule', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));

  await launchFirstResult('cards', 'Lightning');
  expect(screen.getAllByTestId('card-ruling')).toHaveLength(2);
  await pressLink('Flying');

  expect(screen.getByTestId('rule-number')).toHaveTextContent('702.9');
  expect(fetchSpy).not.toHaveBeenCalled();
});

describe('Card Detail', () => {
  test('a card shows its name, type line and text', async () => {
    await launchFirstResult('cards', 'puddle');

    expect(screen.getByTestId('card-face')).toHaveTextContent(
      /Puddle Diplomat.*Creature — Frog Noble.*Islandwalk/,
    );
  });

  test.each([
    ['lightning picnic', 'red or white mana red or white mana 2 generic or green mana'],
    ['bottled', 'Phyrexian green or blue mana'],
    ['albatross', 'tap'],
  ])('"%s" shows a symbol labelled "%s"', async (query, label) => {
    await launchFirstResult('cards', query);

    expect(screen.getAllByLabelText(label)[0]).toBeOnTheScreen();
  });

  test.each([
    ['mailbox', '0 / 5'],
    ['marla', 'Loyalty 4'],
    ['sandcastle', 'Defense 5'],
    ['ordinary goose', 'No rulings'],
    ['kettle', 'Jun 6, 2025'],
  ])('"%s" shows "%s"', async (query, text) => {
    await launchFirstResult('cards', query);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a multi-face card shows every face', async () => {
    await launchFirstResult('cards', 'moonlit');

    const [front, back] = screen.getAllByTestId('card-face');
    expect(front).toHaveTextContent(/Timid Accountant.*1 \/ 2/);
    expect(back).toHaveTextContent(/Moonlit Auditor.*4 \/ 4/);
  });

  test('a keyword is underlined', async () => {
    await launchFirstResult('cards', 'puddle');

    expect(screen.getByTestId('keyword-link')).toHaveStyle({ textDecorationLine: 'underline' });
  });

  test('the button below the card opens the keyword’s rule too', async () => {
    await launchFirstResult('cards', 'puddle');

    await pressButton('rule-chip');

    expect(screen.getByTestId('rule-number')).toHaveTextContent('702.14');
  });

  test('Back returns to the search with its query', async () => {
    await launchFirstResult('cards', 'puddle');

    await pressButton('back');

    expect(screen.getByTestId('reference-input')).toHaveDisplayValue('puddle');
  });
});

describe('Rule Detail', () => {
  test('a rule shows its subrules and examples', async () => {
    await launchFirstResult('rules', '702.19');

    expect(screen.getAllByTestId('subrule')).toHaveLength(3);
    expect(screen.getByTestId('rule-example')).toHaveTextContent(/A 5\/5 elephant/);
  });

  test('a subrule opens highlighted inside its parent', async () => {
    await launchFirstResult('rules', '702.19b');

    expect(screen.getByTestId('rule-number')).toHaveTextContent('702.19');
    expect(screen.getByTestId('highlighted-subrule')).toHaveTextContent(/^702\.19b/);
  });

  test('a rule number in the text opens that rule', async () => {
    await launchFirstResult('rules', '702.19');

    await pressLink('903.10a');

    expect(screen.getByTestId('highlighted-subrule')).toHaveTextContent(/^903\.10a/);
  });

  test('Back from a linked rule returns to the rule that cited it', async () => {
    await launchFirstResult('rules', '702.19');
    await pressLink('903.10a');

    await pressButton('back');

    expect(screen.getByTestId('rule-number')).toHaveTextContent('702.19');
  });

  test('the section above a rule opens from its page', async () => {
    await launchFirstResult('rules', '702.19');

    await pressButton('rule-parent');

    expect(screen.getByTestId('rule-number')).toHaveTextContent('702');
  });

  test('a keyword shows its definition and its rule', async () => {
    await launchFirstResult('keywords', 'trample');

    expect(screen.getByTestId('keyword-definition')).toHaveTextContent(/spare combat damage/);
    expect(screen.getByTestId('rule-number')).toHaveTextContent('702.19');
  });

  test('a glossary entry that cites no rule shows its definition', async () => {
    await launchFirstResult('keywords', 'table talk');

    expect(screen.getByTestId('keyword-definition')).toHaveTextContent(/usually bad/);
  });
});
