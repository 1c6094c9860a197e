import { pauseClock, resumeClock } from './clock';
import { changeCommanderDamage } from './commanderDamage';
import { addCounter, changeCounter, deleteCounter, editCounter } from './counters';
import { recreateGame } from './createGame';
import {
  changeRingLevel,
  cycleDayNight,
  passDesignations,
  toggleDesignation,
} from './designations';
import { closeGroup } from './eventLog';
import { evaluateKnockouts, toggleSeatFlag } from './knockout';
import { changeLife, changePoison, reduceOpponentLife } from './life';
import type { Game, GameState } from './schema';
import { recolorSeat, renameSeat, setOwnSeat } from './seats';
import { passTurn, setFirstSeat, undoTurn } from './turns';
import { undoLatestGroup } from './undo';

/** A rule returns `state` itself when the action changes nothing. */
type Rule<Params> = (state: GameState, params: Params, now: number) => GameState;

/** Makes `rule` one undo group, together with the knockouts and designation moves it causes. */
function createUndoableRule<Params>(rule: Rule<Params>): Rule<Params> {
  return (state, params, now) => {
    const nextState = rule(state, params, now);
    if (nextState === state) return state;
    return closeGroup(passDesignations(evaluateKnockouts(nextState, now)));
  };
}

function createTimedRule(rule: (state: GameState, now: number) => GameState): Rule<unknown> {
  return (state, _params, now) => rule(state, now);
}

function createClockRule(rule: (game: Game, now: number) => Game): Rule<unknown> {
  return createTimedRule((state, now) => {
    const game = rule(state.game, now);
    return game === state.game ? state : { ...state, game };
  });
}

const RULES = {
  changeLife: createUndoableRule(changeLife),
  changePoison: createUndoableRule(changePoison),
  changeCommanderDamage: createUndoableRule(changeCommanderDamage),
  reduceOpponentLife: createUndoableRule(reduceOpponentLife),
  addCounter: createUndoableRule(addCounter),
  changeCounter: createUndoableRule(changeCounter),
  editCounter: createUndoableRule(editCounter),
  deleteCounter: createUndoableRule(deleteCounter),
  toggleDesignation: createUndoableRule(toggleDesignation),
  changeRingLevel: createUndoableRule(changeRingLevel),
  cycleDayNight: createUndoableRule(cycleDayNight),
  toggleSeatFlag: createUndoableRule(toggleSeatFlag),
  undo: createTimedRule(undoLatestGroup),
  renameSeat,
  recolorSeat,
  setOwnSeat,
  setFirstSeat,
  passTurn: createTimedRule(passTurn),
  undoTurn: createTimedRule(undoTurn),
  pause: createClockRule(pauseClock),
  resume: createClockRule(resumeClock),
  reset: createTimedRule((state, now) => recreateGame(state, state.game.id, now)),
};

type ActionType = keyof typeof RULES;
type ActionParams = { [Type in ActionType]: Parameters<(typeof RULES)[Type]>[1] };

/** A key of `RULES` as `type`, with the parameters of that rule. */
export type GameAction<Types extends ActionType = ActionType> = {
  [Type in Types]: { type: Type } & ActionParams[Type];
}[Types];

const RULES_BY_TYPE: { [Type in ActionType]: Rule<ActionParams[Type]> } = RULES;

/** Returns the state after `action`, or `state` itself if the action changes nothing. */
export function applyAction<Type extends ActionType>(
  state: GameState,
  action: GameAction<Type>,
  now: number,
): GameState {
  const nextState = RULES_BY_TYPE[action.type](state, action, now);
  if (nextState === state) return state;
  return { ...nextState, game: { ...nextState.game, updatedAt: now } };
}
