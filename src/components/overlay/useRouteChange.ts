import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/**
 * Calls `onChange` when another route gains focus while `isEnabled`. A link or a display change can
 * navigate at any time, and what is drawn above the navigator does not leave with its screen.
 */
export function useRouteChange(isEnabled: boolean, onChange: () => void): void {
  const navigation = useContext(NavigationContainerRefContext);
  const reportChange = useEffectEvent(onChange);

  useEffect(() => {
    if (!isEnabled || !navigation) return;
    const routeKey = navigation.getCurrentRoute()?.key;
    return navigation.addListener('state', () => {
      if (navigation.getCurrentRoute()?.key !== routeKey) reportChange();
    });
  }, [isEnabled, navigation]);
}
