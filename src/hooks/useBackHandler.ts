import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** Calls `onBack` instead of leaving the route on a back action. Other navigation proceeds. */
export function useBackHandler(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') onBack();
    else navigation.dispatch(action);
  });
}
