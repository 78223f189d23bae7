import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { askToConfirm } from '../../utils/device/dialogs';

/** Asks before any kind of back loses changes, and leaves once `finished`. */
export function useLeaveGuard(hasChanges: boolean, finished: boolean) {
  const navigation = useNavigation();

  usePreventRemove(hasChanges && !finished, async ({ data }) => {
    const discard = await askToConfirm({
      title: 'Discard your changes?',
      action: 'Discard',
      dismissLabel: 'Keep editing',
    });
    if (discard) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);
}
